import type { components } from './schema';

type Schemas = components['schemas'];

export type Member = Schemas['Member'];
export type MemberList = Schemas['MemberList'];
export type InviteRequest = Schemas['InviteRequest'];
export type DeletionSummary = Schemas['DeletionSummary'];
