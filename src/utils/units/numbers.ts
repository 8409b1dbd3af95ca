export function roundTo(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  return Math.round(value * factor) / factor;
}

interface NumberFormat {
  minDecimals?: number;
  maxDecimals: number;
  hasGrouping?: boolean;
}

/** Formats without `Intl`, which is too slow on Hermes for tables with thousands of cells. */
export function formatNumber(value: number, format: NumberFormat): string {
  const { minDecimals = 0, maxDecimals, hasGrouping = false } = format;
  const rounded = roundTo(value, maxDecimals);
  const [whole = '0', fraction = ''] = Math.abs(rounded).toFixed(maxDecimals).split('.');
  const wholeText = hasGrouping ? whole.replace(/\B(?=(\d{3})+$)/g, ',') : whole;
  const fractionText = fraction.replace(/0+$/, '').padEnd(minDecimals, '0');
  return `${rounded < 0 ? '−' : ''}${wholeText}${fractionText ? `.${fractionText}` : ''}`;
}

export type ParsedNumber =
  | { kind: 'blank' }
  | { kind: 'number'; value: number }
  | { kind: 'invalid' }
  /** "20.000" in a field that takes thousands: twenty, or twenty thousand. */
  | { kind: 'ambiguous' };

const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const SPACE_GROUPED = /^[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d*)?$/;
const SINGLE_POINT_GROUP = /^[1-9]\d{0,2}\.\d{3}$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/** Parses a typed number with a decimal point or comma. With `hasThousands`, "1,000" is one thousand. */
export function parseNumber(text: string, { hasThousands }: { hasThousands: boolean }): ParsedNumber {
  const trimmed = text.trim();
  if (trimmed === '') {
    return { kind: 'blank' };
  }
  if (hasThousands && SINGLE_POINT_GROUP.test(trimmed)) {
    return { kind: 'ambiguous' };
  }
  const ungrouped = hasThousands ? removeGrouping(trimmed) : trimmed;
  if (!DECIMAL.test(ungrouped)) {
    return { kind: 'invalid' };
  }
  return { kind: 'number', value: Number(ungrouped.replace(',', '.')) };
}

function removeGrouping(text: string): string {
  if (COMMA_GROUPED.test(text)) {
    return text.replace(/,/g, '');
  }
  if (POINT_GROUPED.test(text)) {
    return text.replace(/\./g, '');
  }
  return SPACE_GROUPED.test(text) ? text.replace(/[\s'’]/g, '') : text;
}
