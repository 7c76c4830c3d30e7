export interface Product {
  /** As the store writes it, in the buyer's currency. */
  price: string;
  /** True when buying takes no money. */
  isTest: boolean;
}

/** A cancelled purchase, or nothing to restore, is "none". A failure is thrown. */
export type Purchase = { entitlement: "none" } | { entitlement: "supporter"; receipt: string };

/** An app store's billing, as the app sees it. */
export interface PurchaseService {
  getProduct(): Promise<Product>;
  buy(): Promise<Purchase>;
  restore(): Promise<Purchase>;
}
