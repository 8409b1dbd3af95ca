import { getResponseData } from '../../utils/api/client';
import { ApiError } from '../../utils/api/errors';
import type { InviteRequest, Member, MemberList } from '../../utils/api/types';
import { selectMembershipId, selectSyncStatus } from '../sync/selectors';
import { dismissRevocation, runSync } from '../sync/thunks';
import type { AppThunk } from '../types';

export function fetchMembers(propertyId: string): AppThunk<Promise<MemberList>> {
  return async (dispatch, getState, { api }) => {
    // The server does not know a new property before its first push.
    if (selectMembershipId(getState(), propertyId) === null) {
      await dispatch(runSync());
    }
    return getResponseData(api.GET('/properties/{propertyId}/members', { params: { path: { propertyId } } }));
  };
}

export function inviteMember(propertyId: string, body: InviteRequest): AppThunk<Promise<Member>> {
  return (_dispatch, _getState, { api }) =>
    getResponseData(api.POST('/properties/{propertyId}/invites', { params: { path: { propertyId } }, body }));
}

export function resendInvite(membershipId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api }) => {
    await api.POST('/memberships/{membershipId}/resend', { params: { path: { membershipId } } });
  };
}

export function changeMemberRole(membershipId: string, role: InviteRequest['role']): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api }) => {
    await api.PATCH('/memberships/{membershipId}', { params: { path: { membershipId } }, body: { role } });
  };
}

/** Cancels an invite, or removes a member. */
export function endMembership(membershipId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api }) => {
    await api.DELETE('/memberships/{membershipId}', { params: { path: { membershipId } } });
  };
}

/** Syncs even after a refusal, which removes an invite that the owner has cancelled. */
export function answerInvite(membershipId: string, answer: 'accept' | 'decline'): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    try {
      await api.POST(`/memberships/{membershipId}/${answer}`, { params: { path: { membershipId } } });
    } finally {
      await dispatch(runSync());
    }
  };
}

/** Pushes first, because the server refuses pending readings once the membership has ended. */
export function leaveProperty(propertyId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(runSync());
    const membershipId = selectMembershipId(getState(), propertyId);
    if (selectSyncStatus(getState()).failure !== null) {
      throw new ApiError({ kind: 'timeout' }, 'The sync before leaving the property failed');
    }
    if (membershipId !== null) {
      await dispatch(endMembership(membershipId));
      await dispatch(runSync());
    }
    await dispatch(dismissRevocation(propertyId));
  };
}
