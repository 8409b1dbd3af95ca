import { PARAMETERS } from '../records/parameters';
import { MAX_SHORT_CELL_LENGTH, normalizeCell, removeAccents } from './cells';
import { COLUMN_FIELDS, FIELD_ALIASES, FIELD_LABELS, getFieldParameter } from './columnFields';
import { COLUMN_UNITS, extractUnit, type UnitId } from './columnUnits';
import type { ColumnField } from './types';

interface NameMatch {
  field: ColumnField;
  /** Lower is more certain. */
  rank: number;
}

export interface HeaderMatch extends NameMatch {
  unit: UnitId | null;
}

const FALLBACK_RANK = 100;
const FILLER_WORD =
  /^(water|pool|spa|test|tested|testing|sample|reading|readings|result|results|level|levels|value|measured|residual|available|concentration|inspection|measurement|visit|start|name|number|am|pm|before|after|shallow|deep|end|is|the|your|any|of|in|as|or|deg|degrees|caco3|cl2|dpd\d?|\d+)$/;
/** Marks a column of doses, goals or other units, which must not be read as test results. */
const NON_RESULT_WORD =
  /\b(add|added|additions?|dosed?|dosage|used|goal|setpoint|air|ambient|outside|oz|lbs?|gal|gallons?|kg|g|ml|l|cups?|tabs|tablets|dh|fh|gpg|mmol|meq|cm|ppb)\b/;
/** A percentage, or the products "pH+" and "pH-". */
const NON_RESULT_SYMBOL = /%|^ph ?[+-]( ?\(|$)/;
const QUALIFIER_WORD = /\b(total|combined|target|ideal|min|max)\b(?!:? ?[<>\d])/;
const OTHER_DATE_WORD = /\b(next|due|last|previous|expir\w*|birth|updated?|modified|export\w*|print\w*)\b/;
const NAME_SEPARATOR = /[()[\],:/]| - /;

/** Columns that are often named by their unit alone. */
const FIELD_BY_UNIT: Partial<Record<UnitId, ColumnField>> = {
  fahrenheit: 'tempF',
  celsius: 'tempF',
  gpm: 'flowGpm',
  lpm: 'flowGpm',
  psi: 'filterPsi',
  kpa: 'filterPsi',
  millivolts: 'orp',
};

const MATCH_BY_NAME = new Map<string, NameMatch>(
  COLUMN_FIELDS.flatMap((field) =>
    [FIELD_LABELS[field].toLowerCase(), ...(FIELD_ALIASES[field] ?? [])].map((name, rank) => [
      splitWords(name).join(''),
      { field, rank },
    ]),
  ),
);

/** Returns the field and unit that a column name stands for, or null if the name is unknown. */
export function recognizeHeader(header: string): HeaderMatch | null {
  if (header.length > MAX_SHORT_CELL_LENGTH) {
    return null;
  }
  const text = normalizeHeader(header);
  const { unit, remainder } = extractHeaderUnit(text);
  const match =
    matchName(remainder) ??
    matchParts(remainder) ??
    matchTwoNames(remainder) ??
    matchUnitOnly(text, remainder, unit);
  if (!match || NON_RESULT_SYMBOL.test(remainder)) {
    return matchDatePhrase(text);
  }
  const parameterId = getFieldParameter(match.field);
  if (unit && (!parameterId || PARAMETERS[parameterId].quantity !== COLUMN_UNITS[unit].quantity)) {
    return null;
  }
  return { ...match, unit };
}

export function isNonResultLabel(label: string): boolean {
  return NON_RESULT_WORD.test(extractUnit(normalizeHeader(label)).remainder);
}

function normalizeHeader(header: string): string {
  const spacedHeader = header
    .replace(/\bo([CF])\b/, '°$1')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ');
  return removeAccents(normalizeCell(spacedHeader))
    .replace(/\b([a-z])\. ?(?=[a-z]\b)/g, '$1')
    .replace(/(temp|temperature)([fc])$/, '$1 $2');
}

/** A blank form's "Temp (°F/°C)" names two units, and so states none. */
function extractHeaderUnit(text: string): ReturnType<typeof extractUnit> {
  const first = extractUnit(text);
  const second = extractUnit(first.remainder);
  return { unit: second.unit && second.unit !== first.unit ? null : first.unit, remainder: second.remainder };
}

function splitWords(text: string): string[] {
  return text.match(/[\p{L}\d]+/gu) ?? [];
}

function matchName(text: string): NameMatch | undefined {
  const words = splitWords(text);
  return (
    MATCH_BY_NAME.get(words.join('')) ??
    MATCH_BY_NAME.get(words.filter((word) => !FILLER_WORD.test(word)).join(''))
  );
}

/** Matches "CYA / Stabilizer" and "pH (phenol red)", but neither "Chlorine/Bromine" nor "Salt (lb added)". */
function matchParts(text: string): NameMatch | undefined {
  const [firstPart = '', ...otherParts] = text.split(NAME_SEPARATOR);
  const match = matchName(firstPart);
  const isConsistent = otherParts.every((part) => {
    const partMatch = matchName(part);
    return partMatch && partMatch.field !== 'poolName'
      ? partMatch.field === match?.field
      : !NON_RESULT_WORD.test(part) && !QUALIFIER_WORD.test(part);
  });
  return isConsistent ? match : undefined;
}

/** Matches two names of one field, such as "Stabilizer CYA". */
function matchTwoNames(text: string): NameMatch | undefined {
  const words = splitWords(text);
  for (let splitIndex = 1; splitIndex < words.length; splitIndex += 1) {
    const match = MATCH_BY_NAME.get(words.slice(0, splitIndex).join(''));
    if (match && match.field === matchName(words.slice(splitIndex).join(' '))?.field) {
      return match;
    }
  }
  return undefined;
}

function matchUnitOnly(text: string, remainder: string, unit: UnitId | null): NameMatch | undefined {
  const field = unit && FIELD_BY_UNIT[unit];
  // A lone "F" or "C" can stand for free or combined chlorine.
  const isUnitOnly = text.length > 1 && splitWords(remainder).every((word) => /^(water|filter)$/.test(word));
  return field && isUnitOnly ? { field, rank: FALLBACK_RANK } : undefined;
}

/** Matches "Inspection date" and "Date of visit". */
function matchDatePhrase(text: string): HeaderMatch | null {
  return /\b(date|datetime|timestamp)\b/.test(text) && !OTHER_DATE_WORD.test(text)
    ? { field: 'date', unit: null, rank: FALLBACK_RANK }
    : null;
}
