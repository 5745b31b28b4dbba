import { sellRoutes, shippingSchema, type Shipping } from '@gareichi/core/api/sellRoutes';
import { parseStoredJson } from '../parseStoredJson';
import type { DraftContext } from './draftContext';
import { draftActions } from './draftsSlice';
import { canSendAsOwner } from './sendAsOwner';

function getShippingKey(userId: string): string {
  return `lastShipping/${userId}`;
}

/** Keeps the shipping choices of each member's newest listing on the device, for offline use. */
export class LastShippingStore {
  constructor(private readonly context: DraftContext) {}

  async readShipping(userId: string): Promise<Shipping | null> {
    const text = await this.context.device.storage
      .getItem(getShippingKey(userId))
      .catch(() => null);
    return parseStoredJson(shippingSchema, text);
  }

  saveShipping(userId: string, shipping: Shipping): Promise<void> {
    return this.context.device.storage.setItem(
      getShippingKey(userId),
      JSON.stringify(shippingSchema.parse(shipping)),
    );
  }

  deleteShipping(userId: string): Promise<void> {
    return this.context.device.storage.removeItem(getShippingKey(userId));
  }

  /** Picks up a listing made on another device or in the console. */
  async downloadShipping(userId: string): Promise<void> {
    if (canSendAsOwner(this.context, userId)) {
      const { shipping } = await this.context.api.call(sellRoutes.getLastShipping);
      if (shipping !== null) {
        await this.saveShipping(userId, shipping);
        this.context.store.dispatch(
          draftActions.lastShippingDownloaded({ ownerId: userId, shipping }),
        );
      }
    }
  }
}
