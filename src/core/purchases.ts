import { t } from "@lingui/core/macro";
import { LocalPurchases } from "@/lib/local-purchases";
import type { Purchase, PurchaseService } from "@/lib/purchase-service";
import { showToast } from "@/lib/toast";
import { recordPurchase } from "./account-calls";

/** A store's own billing takes this place. */
export const purchases: PurchaseService = new LocalPurchases();

async function settle(attempt: Promise<Purchase>, nothingText: string): Promise<void> {
  const purchase = await attempt.catch((cause) => {
    throw new Error(t`The store couldn't complete this. You were not charged.`, { cause });
  });
  if (purchase.entitlement === "none") return showToast({ text: nothingText });
  await recordPurchase(purchase.receipt);
}

export function buySupport(): Promise<void> {
  return settle(purchases.buy(), t`The purchase was cancelled.`);
}

export function restoreSupport(): Promise<void> {
  return settle(purchases.restore(), t`There is no purchase to restore.`);
}
