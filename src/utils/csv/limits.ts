import { formatCount } from '../text';

const MAX_FILE_MEGABYTES = 20;

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 500;

export const LIMITS_SUMMARY = `${formatCount(MAX_ROW_COUNT, 'row')} or ${MAX_FILE_MEGABYTES} MB`;
export const SAVE_AS_UTF8_ADVICE =
  'Open it in a spreadsheet, choose Save As or Export, and pick “CSV UTF-8”.';

const SPLIT_ADVICE = 'Split it, for example by year, and import each part.';

/** Text for the user when a whole file is refused. */
export const FILE_REFUSALS = {
  tooLarge: `This file is larger than ${MAX_FILE_MEGABYTES} MB. ${SPLIT_ADVICE}`,
  tooManyRows: `This file has more than ${formatCount(MAX_ROW_COUNT, 'row')}. ${SPLIT_ADVICE}`,
  tooManyColumns: `This file has more than ${MAX_COLUMN_COUNT} columns. Put each reading in a row of its own.`,
  notUtf8: `This file is not a UTF-8 CSV file. ${SAVE_AS_UTF8_ADVICE}`,
  empty: 'This file has no readings. It needs a row of column names, with one reading in each row below.',
};
