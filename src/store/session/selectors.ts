import type { Entitlement, ServerConfig, User } from '../../utils/api/types';
import { DAY_MS } from '../../utils/time/localTime';
import type { RootState } from '../types';
import type { AppPhase } from './slice';

const OFFLINE_PRO_VALIDITY_MS = 7 * DAY_MS;

export const selectAppPhase = (state: RootState): AppPhase => state.session.phase;
export const selectUser = (state: RootState): User | null => state.session.user;
export const selectEntitlement = (state: RootState): Entitlement | null => state.session.entitlement;
export const selectServerConfig = (state: RootState): ServerConfig | null => state.session.serverConfig;

/** The address of the user whose session the server ended, until the next sign-in. */
export const selectExpiredSessionEmail = (state: RootState): string | null => state.session.expiredEmail;

function isProValid(proUntil: string | null | undefined, verifiedAtMs: number, nowMs: number): boolean {
  return !!proUntil && nowMs < Date.parse(proUntil) && nowMs <= verifiedAtMs + OFFLINE_PRO_VALIDITY_MS;
}

/** True if the user has Pro, or the owner of `propertyId` does. `nowMs` is the server-corrected time. */
export function selectHasPro(state: RootState, propertyId: string | null, nowMs: number): boolean {
  const { entitlement, entitlementVerifiedAtMs } = state.session;
  const { accessByPropertyId, statusCheckedAt } = state.sync.account;
  const access = propertyId === null ? undefined : accessByPropertyId[propertyId];
  // For an owner, the entitlement is the same fact and can be more recent.
  const ownerProUntil = access?.role === 'owner' ? null : access?.ownerProUntil;
  return (
    isProValid(entitlement?.proUntil, entitlementVerifiedAtMs, nowMs) ||
    isProValid(ownerProUntil, Date.parse(statusCheckedAt ?? ''), nowMs)
  );
}
