import { buildPoolContent, getInitialPoolValues } from '../../../src/utils/pools/poolForm';
import { buildPool } from '../../support/builders';

it('keeps an untouched volume exactly in metric units', () => {
  const pool = buildPool({ volumeGallons: 20_000 });
  const values = { ...getInitialPoolValues(pool, 'metric'), name: 'Lap pool' };

  expect(buildPoolContent(values, pool, 'metric').volumeGallons).toBe(20_000);
});

it('replaces only the sanitizer fields when the sanitizer changes', () => {
  const pool = buildPool({ fields: ['fc', 'ph', 'cc', 'cya', 'orp'] });
  const values = { ...getInitialPoolValues(pool, 'us'), sanitizer: 'bromine' as const };

  expect(buildPoolContent(values, pool, 'us').fields).toEqual(['bromine', 'ph', 'orp']);
});
