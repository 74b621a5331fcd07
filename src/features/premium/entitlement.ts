import { Offline, type Billing, type StoreEntitlement } from '../../services/billing';
import type { UserData } from '../../storage/records';
import { enforceReminderLimit } from '../reminders/reminders';

/** Stores an answer from the store. Nothing else starts or ends premium. */
export function applyEntitlement(
  data: UserData,
  { premium, productId, expiresAt }: StoreEntitlement,
  verifiedAt: string,
): UserData {
  const entitlement = { premium, productId, expiresAt, lastVerifiedAt: verifiedAt };
  return enforceReminderLimit({ ...data, entitlement });
}

/**
 * Returns `answer`, but rejects with `Offline` when it would end premium while the store is
 * unreachable: an offline store answers from a cache, which can have missed a renewal.
 */
export async function confirmAnswer(
  billing: Billing,
  isPremium: boolean,
  answer: StoreEntitlement,
): Promise<StoreEntitlement> {
  if (isPremium && !answer.premium) {
    await billing.getProducts().catch((error: unknown) => {
      if (error instanceof Offline) throw error;
    });
  }
  return answer;
}
