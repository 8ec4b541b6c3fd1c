import { expect, it } from 'vitest';

import { MAX_QUERY_LENGTH, searchQuerySchema } from '../../../core/schemas/search';

it('decodes the coordinates of a query string', () => {
  expect(searchQuerySchema.parse({ lat: '29.9', lon: '-81.3' })).toEqual({
    q: '',
    lat: 29.9,
    lon: -81.3,
  });
});

it('states the limit when it rejects a long query', () => {
  expect(() => searchQuerySchema.parse({ q: 'a'.repeat(MAX_QUERY_LENGTH + 1) })).toThrow(
    'Keep the search to 100 characters or fewer.',
  );
});

it.each([
  { lat: '29.9' },
  { lat: '', lon: '' },
  { lat: '91', lon: '0' },
  { lat: 'north', lon: '0' },
  { kind: 'pier' },
])('rejects %o', (parameters) => {
  expect(searchQuerySchema.safeParse(parameters).success).toBe(false);
});
