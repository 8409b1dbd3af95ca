import { createAction } from '@reduxjs/toolkit';
import type { Profile } from '../utils/api/SessionStorage';
import type { StateUpdate } from './storage/stateUpdate';

/** The account's database is open, and its start-up state is in the store. */
export const accountOpened = createAction<Profile>('account/opened');

/** Every slice drops what it holds for the account. `expiredEmail` is set if the user did not sign out. */
export const accountClosed = createAction<{ expiredEmail: string | null }>('account/closed');

/** Stored data was read at start-up, or changed by a save or a sync. */
export const storageUpdated = createAction<StateUpdate>('storage/updated');
