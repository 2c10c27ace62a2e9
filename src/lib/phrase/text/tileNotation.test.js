import { createPhraseFromText } from '../../../../test/phrases';
import { formatTiles } from './tileNotation';

/** Returns the tiles of `text` in their standard notation. */
const normalizeText = (text) => formatTiles(createPhraseFromText(text).items);

test('reads a jati, a karvai, a cadence and a rest', () => {
  expect(createPhraseFromText('5 | tam , , | ta di , gi na tom | (2)').items).toEqual([
    { kind: 'jati', units: 5 },
    { kind: 'rest', units: 3, steps: ['tam', null, null] },
    { kind: 'jati', units: 6, steps: ['ta', 'di', null, 'gi', 'na', 'tom'] },
    { kind: 'rest', units: 2 },
  ]);
});

test.each([
  'ta ka di mi',
  'TA KA DI MI',
  'Tha Ka Dhi Mi',
  'thakadhimi',
  'thakathimi',
  'ta-ka-di-mi',
  'ta‑ka–di‐mi',
  'thakka dhimmi',
  'tā ka dī mi',
  '"ta ka di mi"',
  '*ta ka di mi*',
  '\ufeff ta\u00a0ka\tdi \u200b mi\u3000',
  'ｔａ ｋａ ｄｉ ｍｉ',
  'தகதிமி',
  'तकधिमि',
  'తకధిమి',
  'ತಕಧಿಮಿ',
  'തകധിമി',
])('reads %j as the jati 4', (text) => {
  expect(normalizeText(text)).toBe('4');
});

test.each([
  'ta ki ṭa',
  'ta ki t\u0323a',
  'ta ki ta',
  'takiTa',
  'tha ki tha',
  'thakida',
  'takitta',
  'தகிட',
  'तकिट',
])('reads %j as the jati 3', (text) => {
  expect(normalizeText(text)).toBe('3');
});

test.each([
  'tadiginatom',
  'tadinginatom',
  'Thadheenginathom',
  'ta din gin na thom',
  'thathinginaththom',
  'tadhiṅgiṇatōm',
  'ததிங்கிணத்தோம்',
  'த தி கி ண தொம்',
  'ததி³கி³ணதொம்',
  'तधिंगिणतों',
  'त दि गि न तोम',
])('reads %j as the cadence of 5', (text) => {
  expect(normalizeText(text)).toBe('ta di gi na tom');
});

test.each([
  ['thakajonu', 'ta ka ju nu'],
  ['takajhanu', 'ta ka ju nu'],
  ['thakadhina', 'ta ka di na'],
  ['thakadhiku', 'ta ka di ka'],
  ['kitathaka tharikita', 'ki ṭa ta ka ta di ki ṭa'],
  ['nakatiku', 'na ka di ka'],
  ['thalaan,gu', 'ta na , gi'],
  ['than,gu', 'tam , gi'],
  ['tat dit thom nam', 'ta di tom na'],
  ['dheem jham thaam', 'di tam tam'],
  ['dha dhin tirakita', 'ta di di ṭa ki ṭa'],
])('plays "%s" with the recorded syllables "%s"', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each([
  'tam , , ,',
  'tam,,,',
  'tam ; ,',
  'tam - - -',
  'tam---',
  'tam . . .',
  'tam…',
  'tam —-',
  'tam – – –',
  'tam___',
  'तमऽऽऽ',
])('reads %j as a karvai of 4', (text) => {
  expect(normalizeText(text)).toBe('tam , , ,');
});

test.each([
  '5 | 3',
  '5\n3',
  '\r\n5\r\n\r\n3\r\n',
  '5\r3',
  '|| 5 | 3 ||',
  '5 // 3',
  '5 । 3 ॥',
  '5 3',
  '5+3',
  '5-3',
  '५ | ३',
])('reads %j as two tiles', (text) => {
  expect(normalizeText(text)).toBe('5 | 3');
});

test.each([
  ['5 tam , , 5', '5 | tam , , | 5'],
  ['ta ki ta (2)', '3 | (2)'],
  ['ta ki ta | (3)', '3 | (3)'],
])('reads the number in %j as a tile', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test('extends a numbered jati with the gaps after it', () => {
  expect(normalizeText('3 ;')).toBe('ta ki ṭa , ,');
});

test.each(['5 | @4 8', '5 | @4 | 8', '5\n@ 4\n8', '5 @4 8'])(
  'reads the nadai change of %j',
  (text) => {
    expect(normalizeText(text)).toBe('5 | @4 8');
  },
);

test.each(['3 | 5 x3', '3 | 5×3', '3 | takatakita X 3'])('repeats the last tile of %j', (text) => {
  expect(normalizeText(text)).toBe('3 | 5 | 5 | 5');
});

test('marks a dental "ta" after "ki", which would otherwise read as "ṭa"', () => {
  expect(formatTiles([{ kind: 'jati', units: 2, steps: ['ki', 'ta'] }])).toBe('ki ṯa');
});
