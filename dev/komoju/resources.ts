import { randomBytes, randomInt } from 'node:crypto';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

interface Resource {
  id: string;
  amount: number;
  currency: 'JPY';
  metadata: Record<string, string>;
  created_at: string;
}

export interface Payment extends Resource {
  resource: 'payment';
  status: 'authorized' | 'captured' | 'cancelled' | 'expired' | 'refunded' | 'failed';
  total: number;
  amount_refunded: number;
  external_order_num: string;
  session: string | null;
  locale: 'ja' | 'en';
  payment_deadline: string | null;
  payment_details: Record<string, unknown> & { type: 'credit_card' | 'konbini' | 'pay_easy' };
  refund_requests: {
    status: 'pending' | 'rejected' | 'completed';
    amount: number;
    description?: string;
    created_at: string;
  }[];
}

export interface Session extends Resource {
  resource: 'session';
  status: 'pending' | 'completed' | 'cancelled';
  expired: boolean;
  expires_in_seconds: number;
  session_url: string;
  return_url: string;
  default_locale: 'ja' | 'en';
  payment_data: { external_order_num: string };
}

export function createResourceId(): string {
  return randomBytes(13).toString('hex').slice(0, 25);
}

export function createDigits(digitCount: number): string {
  return String(randomInt(10 ** (digitCount - 1), 10 ** digitCount));
}

export function createApiError(status: ContentfulStatusCode, code: string): HTTPException {
  const error = { code, message: code, param: null, details: {} };
  return new HTTPException(status, { message: code, res: Response.json({ error }, { status }) });
}
