import { getLogbookFileName } from '../../utils/fileName';
import { buildPoolMonth } from '../../utils/logbook/buildPoolMonth';
import { buildLogbookHtml } from '../../utils/logbook/html/buildLogbookHtml';
import type { Logbook } from '../../utils/logbook/types';
import { getPoolToday, hasRecordsBefore } from '../../utils/pools/poolCalendar';
import { getLocalDay, type ZonedInstant } from '../../utils/time/localTime';
import { readPoolRecords } from '../records/readThunks';
import { selectPools, selectPoolSummary, selectProperty, selectTargetRanges } from '../records/selectors';
import type { AppThunk } from '../types';

interface LogbookRequest {
  propertyId: string;
  /** `YYYY-MM`. */
  month: string;
  now: ZonedInstant;
}

interface LogbookDocument {
  html: string;
  fileName: string;
}

function readLogbook({ propertyId, month, now }: LogbookRequest): AppThunk<Promise<Logbook>> {
  return async (dispatch, getState, { platform }) => {
    const state = getState();
    const property = selectProperty(state, propertyId);
    if (!property) {
      throw new Error(`No property has propertyId ${propertyId}`);
    }
    const { name, units } = property;
    const poolMonths = selectPools(state, propertyId).map(async (pool) => {
      const summary = selectPoolSummary(state, pool.id);
      return buildPoolMonth({
        pool,
        month,
        units,
        records: await dispatch(readPoolRecords({ poolId: pool.id, fromMonth: month, toMonth: month })),
        ranges: selectTargetRanges(state, pool.id),
        today: getPoolToday(summary, now),
        hasEarlierRecords: hasRecordsBefore(summary, month),
        uses24HourClock: platform.locale.uses24HourClock(),
      });
    });
    return {
      propertyName: name,
      month,
      units,
      exportDay: getLocalDay(now),
      pools: await Promise.all(poolMonths),
    };
  };
}

/** Builds the one document that both the preview and the PDF show. */
export function buildLogbookDocument(request: LogbookRequest): AppThunk<Promise<LogbookDocument>> {
  return async (dispatch, _getState, { platform }) => {
    const logbook = await dispatch(readLogbook(request));
    return {
      html: buildLogbookHtml(logbook, platform.locale.getPaperSize()),
      fileName: getLogbookFileName(logbook.propertyName, logbook.month),
    };
  };
}

/** Renders the PDF and opens the share sheet. Resolves when the user cancels the share, too. */
export function exportLogbookPdf(request: LogbookRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    const { html, fileName } = await dispatch(buildLogbookDocument(request));
    const paperSize = platform.locale.getPaperSize();
    await platform.sharing.shareFile(await platform.pdfExporter.renderPdf({ html, fileName, paperSize }));
  };
}
