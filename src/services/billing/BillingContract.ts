import type { Entitlement } from '../../types/pro';

export interface BillingFailure {
  outcome: 'failed';
  /** Only `notOwned` may take Pro away. Trying again can help with `offline` and `refused`. */
  cause: 'offline' | 'refused' | 'notOwned' | 'unavailable';
  message: string;
}

export type BillingResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'cancelled' | 'pending' }
  | BillingFailure;

/** Lets a developer choose how the test store answers. */
export interface TestStoreSwitch {
  label: string;
  options: { value: string; label: string }[];
  current(): string;
  choose(value: string): void;
}

/** No call rejects. */
export interface Billing {
  /** As the store words it, in the user's currency. Null when the store cannot say. */
  getPrice(): Promise<string | null>;
  buyPro(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  getEntitlement(): Promise<BillingResult>;
  /** Calls back when a purchase is approved or refunded elsewhere. Returns how to stop. */
  watch(onChange: () => void): () => void;
  testSwitch?: TestStoreSwitch;
}
