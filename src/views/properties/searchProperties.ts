import type { PropertyPoolState } from '../../hooks/usePoolStates';
import { groupBy } from '../../utils/collections';
import type { Property } from '../../utils/records/types';

export interface PropertyItem {
  property: Property;
  poolStates: PropertyPoolState[];
}

interface SearchResult {
  items: PropertyItem[];
  matchingPoolStates: PropertyPoolState[];
}

/** Removes case, accents and apostrophes, which iOS types as curly quotes. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .toLowerCase();
}

/** A pool matches if each word of `query` is in its own name or its property's. An empty query matches all. */
export function searchProperties(
  properties: Property[],
  poolStates: PropertyPoolState[],
  query: string,
): SearchResult {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  const isMatch = (text: string): boolean => words.every((word) => normalizeText(text).includes(word));
  const matchingPoolStates = poolStates.filter(({ pool, property }) =>
    isMatch(`${pool.name} ${property.name}`),
  );
  const matchingPropertyIds = new Set(matchingPoolStates.map(({ property }) => property.id));
  const statesByPropertyId = groupBy(poolStates, ({ property }) => property.id);
  const items = properties
    .filter(({ id, name }) => matchingPropertyIds.has(id) || isMatch(name))
    .map((property) => ({ property, poolStates: statesByPropertyId.get(property.id) ?? [] }));
  return { items, matchingPoolStates };
}
