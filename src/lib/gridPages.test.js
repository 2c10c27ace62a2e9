import { listGridPages } from './gridPages';
import { listIntegers } from './numbers';
import { getTala, TALA_IDS } from './talas';

const ALL_TALAS = TALA_IDS.flatMap((talaId) => [1, 2].map((kalai) => getTala({ talaId, kalai })));

test.each([
  ['adi', [4, 4]],
  ['rupakam', [3]],
  ['misraChapu', [3, 4]],
  ['khandaChapu', [2, 3]],
])('%s has one page with rows of %j beats', (talaId, expected) => {
  const pages = listGridPages(getTala({ talaId }));

  expect(pages.map((rows) => rows.map((row) => row.length))).toEqual([expected]);
});

test('every tala lists each beat once, in order', () => {
  for (const tala of ALL_TALAS) {
    expect(listGridPages(tala).flat(2)).toEqual(listIntegers(0, tala.beats));
  }
});

test('no row has more than 4 beats', () => {
  const rows = ALL_TALAS.flatMap((tala) => listGridPages(tala).flat());

  expect(Math.max(...rows.map((row) => row.length))).toBe(4);
});

test('a tala has several pages only above 8 beats', () => {
  for (const tala of ALL_TALAS) {
    expect(listGridPages(tala).length > 1).toBe(tala.beats > 8);
  }
});
