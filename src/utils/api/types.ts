import type { components } from './schema';

type Schemas = components['schemas'];

export type User = Schemas['UserProfile'];
export type Entitlement = Schemas['Entitlement'];
export type Session = Schemas['Session'];
export type ServerConfig = Schemas['ServerConfig'];
export type Invite = Schemas['PendingInvite'];
export type ServerStatus = Schemas['SyncStatus'];
export type PropertyStatus = Schemas['PropertyStatus'];
export type PullPage = Schemas['PullResponse'];
export type ChangeResult = Schemas['ChangeResult'];
export type ErrorBody = Schemas['ErrorBody'];
export type Member = Schemas['Member'];
export type MemberList = Schemas['MemberList'];
export type InviteRequest = Schemas['InviteRequest'];
export type DeletionSummary = Schemas['DeletionSummary'];
