import { createHmac } from 'node:crypto';
import { createResourceId, type Payment } from './resources';

export const FAKE_WEBHOOK_SECRET = 'local-webhook-secret';

export class WebhookSender {
  /** `hold` keeps events until `releaseHeldEvents`. */
  mode: 'deliver' | 'drop' | 'repeat' | 'hold' = 'deliver';
  private heldBodies: string[] = [];
  private readonly runningDeliveries = new Set<Promise<unknown>>();

  constructor(public url: string) {}

  async sendEvent(payment: Payment): Promise<void> {
    const body = JSON.stringify({
      id: createResourceId(),
      resource: 'event',
      type: `payment.${payment.status}`,
      created_at: new Date(),
      data: payment,
    });
    if (this.mode === 'hold') {
      this.heldBodies.push(body);
    } else if (this.mode !== 'drop') {
      const bodies = this.mode === 'repeat' ? [body, body, body] : [body];
      const delivery = Promise.all(bodies.map(copy => this.deliverBody(copy)));
      this.runningDeliveries.add(delivery);
      await delivery;
      this.runningDeliveries.delete(delivery);
    }
  }

  /** Delivers the held events, and those whose delivery failed, newest first. */
  async releaseHeldEvents(): Promise<void> {
    const bodies = this.heldBodies.toReversed();
    this.heldBodies = [];
    for (const body of bodies) {
      await this.deliverBody(body);
    }
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.runningDeliveries);
  }

  private async deliverBody(body: string): Promise<void> {
    const signature = createHmac('sha256', FAKE_WEBHOOK_SECRET).update(body).digest('hex');
    const response = await fetch(this.url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Komoju-Signature': signature },
      body,
    }).catch(() => null);
    await response?.body?.cancel();
    if (!response?.ok) {
      this.heldBodies.push(body);
    }
  }
}
