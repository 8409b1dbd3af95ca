import moment from 'moment';
import type { Entitlement } from '../api/types';
import type { BillingStore } from '../platform/ports';
import { formatCount } from '../text';
import { formatDay, type TimeContext } from '../time/formatTime';
import { getLocalDay } from '../time/localTime';
import { getActiveEntitlement } from './plans';

export const STORE_NAMES: Record<BillingStore, string> = { apple: 'the App Store', google: 'Google Play' };

export function getPlanName(seatCount: number): string {
  return seatCount === 0 ? 'Pro' : `Pro with ${formatCount(seatCount, 'seat')}`;
}

/** Formats an ISO 8601 duration as "month", "3 months" or "year". */
export function formatPeriod(period: string): string {
  const duration = moment.duration(period);
  const unit = (['year', 'month', 'week'] as const).find((name) => duration.get(name) > 0) ?? 'day';
  const count = duration.get(unit);
  return count === 1 ? unit : formatCount(count, unit);
}

/** Returns "Renews Apr 14", "Ends Apr 14", "Expired Apr 14" or "Free plan". */
export function describeEntitlement(entitlement: Entitlement | null, context: TimeContext): string {
  if (!entitlement?.proUntil) {
    return 'Free plan';
  }
  const day = getLocalDay({ at: entitlement.proUntil, utcOffsetMinutes: context.now.utcOffsetMinutes });
  const dayText = formatDay(day, context).replace(/^\D+$/, (word) => word.toLowerCase());
  if (!getActiveEntitlement(entitlement, context.now.at)) {
    return `Expired ${dayText}`;
  }
  return `${entitlement.willRenew ? 'Renews' : 'Ends'} ${dayText}`;
}
