export type StoreRefusal =
  /** `notOwned` is the store's firm word. `unknown` is no answer either way. */
  | { state: 'cancelled' | 'pending' | 'notOwned' | 'unknown' | 'notForSale' | 'offline' }
  | { state: 'failed'; message: string };

/** `purchaseTime` is milliseconds since 1970. The purchase has been finished or acknowledged. */
export type PurchaseReply = { state: 'purchased'; purchaseTime: string } | StoreRefusal;

/** What modules/store-billing offers on both phones, and the test store in its place. */
export interface StoreClient {
  isOnline(): Promise<boolean>;
  price(productId: string): Promise<{ state: 'priced'; price: string } | StoreRefusal>;
  purchase(productId: string): Promise<PurchaseReply>;
  /** Never shows anything. */
  ownership(productId: string): Promise<PurchaseReply>;
  /** May ask the user to sign in to the store. */
  restore(productId: string): Promise<PurchaseReply>;
  addListener(event: 'onPurchasesChanged', listener: () => void): { remove(): void };
}
