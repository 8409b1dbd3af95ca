import type { ApiClient } from '../../utils/api/client';
import type { ServerStatus } from '../../utils/api/types';
import type { Ids } from '../../utils/platform/ports';
import type { AccountDatabase } from '../storage/AccountDatabase';
import { type PropertyState, readPropertyState, updatePropertyState } from '../storage/propertyState';

/** What one sync works with. It keeps the database that it began with, even if the account changes. */
export interface SyncContext {
  api: ApiClient;
  database: AccountDatabase;
  ids: Ids;
  status: ServerStatus;
}

export interface PropertyContext extends SyncContext {
  propertyId: string;
}

export function loadPropertyState({ database, propertyId }: PropertyContext): Promise<PropertyState> {
  return database.transact((transaction) => readPropertyState(transaction, propertyId));
}

export function savePropertyState(
  { database, propertyId }: PropertyContext,
  getChanges: (state: PropertyState) => Partial<PropertyState>,
): Promise<void> {
  return database.transact((transaction) => updatePropertyState(transaction, propertyId, getChanges));
}
