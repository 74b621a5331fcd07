import type { StoreEntitlement } from '../../services/billing';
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
