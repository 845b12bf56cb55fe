export type BillingFailure = 'cancelled' | 'unavailable' | 'pending' | 'error';

export type PurchaseResult =
  { ok: true } | { ok: false; reason: BillingFailure };

export class BillingError extends Error {
  readonly code: BillingFailure;

  constructor(code: BillingFailure, options?: ErrorOptions) {
    super(`The store request ended with ${code}`, options);
    this.name = 'BillingError';
    this.code = code;
  }
}

export interface PurchaseListener {
  /** A rejection leaves the transaction unfinished, so the store delivers it again. */
  onOwned(productId: string): Promise<void>;
  /** Receives all products that await approval. The App Store reports neither a refusal nor a list. */
  onPendingChange(productIds: string[]): Promise<void>;
}

export interface BillingService {
  /** Returns the localized price. Rejects when the store is unreachable or lacks the product. */
  getProduct(productId: string): Promise<string>;
  /** Never rejects. `ok` means that the user owns the product and `onOwned` has been called. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns the owned product ids, after passing each to the listener. Rejects with `BillingError`. */
  restore(): Promise<string[]>;
  /**
   * Registers the app's one listener, then passes it the purchases that the store already holds,
   * without a prompt. Returns the function that removes the listener.
   */
  observePurchases(listener: PurchaseListener): () => void;
}
