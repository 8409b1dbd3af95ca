import { getResponseData } from '../../utils/api/client';
import { hasErrorCode } from '../../utils/api/errors';
import type { ServerStatus } from '../../utils/api/types';
import { readRecords } from '../storage/entries';
import { loadPropertyState, type PropertyContext, savePropertyState } from './context';
import { findPropertyStatus, isRestoring, needsFullPull, planFullPull, wasServerRestored } from './plan';
import { pullRecords } from './pull';
import { pushOutbox } from './push';
import { removePurgedRecords, resendLostRecords } from './reconciliation';
import { dropProperty } from './revocation';

function fetchStatus({ api }: PropertyContext): Promise<ServerStatus> {
  return getResponseData(api.GET('/sync/status'));
}

function beginFullPull(context: PropertyContext, status: ServerStatus): Promise<void> {
  return savePropertyState(context, (state) => planFullPull(state, status, context.propertyId));
}

async function pullOrRestart(context: PropertyContext): Promise<void> {
  try {
    await pullRecords(context);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_expired')) {
      throw error;
    }
    // Only a status from after the refusal tells a purge from a restore.
    await beginFullPull(context, await fetchStatus(context));
    await pullRecords(context);
  }
}

/** Removes nothing if a restore came during the full pull. The next sync then finds the restore. */
async function finishPurge(context: PropertyContext): Promise<void> {
  const state = await loadPropertyState(context);
  if (
    state.reconciliation === 'remove' &&
    !wasServerRestored(state, await fetchStatus(context), context.propertyId)
  ) {
    await removePurgedRecords(context);
  }
}

/** True if neither the server nor the device has the property's record, so there is nothing to pull. */
async function wasCreationRejected({ database, propertyId, status }: PropertyContext): Promise<boolean> {
  if (findPropertyStatus(status, propertyId)) {
    return false;
  }
  const records = await database.transact((transaction) =>
    readRecords(transaction, propertyId, 'property', [propertyId]),
  );
  return records.length === 0;
}

/** Every step stores its progress, so the next sync continues after a failure or a kill at any point. */
export async function syncProperty(context: PropertyContext): Promise<void> {
  const { status, propertyId } = context;
  if (needsFullPull(await loadPropertyState(context), status, propertyId)) {
    await beginFullPull(context, status);
  }
  // Lost records go back before the outbox, whose changes may have them as parents.
  if (isRestoring(await loadPropertyState(context))) {
    if (findPropertyStatus(status, propertyId)) {
      await pullOrRestart(context);
    }
    await resendLostRecords(context);
  }
  await pushOutbox(context);
  if (await wasCreationRejected(context)) {
    await dropProperty(context);
    return;
  }
  await pullOrRestart(context);
  await finishPurge(context);
}
