import { getSuladiTalaId, getTala, SULADI_TALAS } from './talas';

const JATIS = ['tisra', 'chatusra', 'khanda', 'misra', 'sankirna'];

function formatGestures(talaId, kalai) {
  return getTala({ talaId, kalai }).gestures.join(' ');
}

test.each([
  ['adi', 'clap finger1 finger2 finger3 clap wave clap wave'],
  ['rupakam', 'clap clap wave'],
  ['misraChapu', 'wave wave none clap none clap none'],
  ['plainMisraChapu', 'clap none none clap none clap none'],
  ['khandaChapu', 'clap none clap clap none'],
  ['tisraJhampa', 'clap finger1 finger2 clap clap wave'],
])('%s has the gestures %s', (talaId, expected) => {
  expect(formatGestures(talaId)).toBe(expected);
});

test('generates 35 suladi talas', () => {
  expect(new Set(SULADI_TALAS.map((tala) => tala.id)).size).toBe(35);
});

test.each([
  ['dhruva', [11, 14, 17, 23, 29]],
  ['matya', [8, 10, 12, 16, 20]],
  ['rupaka', [5, 6, 7, 9, 11]],
  ['jhampa', [6, 7, 8, 10, 12]],
  ['triputa', [7, 8, 9, 11, 13]],
  ['ata', [10, 12, 14, 18, 22]],
  ['eka', [3, 4, 5, 7, 9]],
])('the %s family has the beat counts %j', (family, expected) => {
  const talas = JATIS.map((jati) => getTala({ talaId: getSuladiTalaId(jati, family) }));

  expect(talas.map((tala) => tala.beats)).toEqual(expected);
});

test('a 9-beat laghu returns to the little finger after the thumb', () => {
  expect(formatGestures('sankirnaEka')).toBe(
    'clap finger1 finger2 finger3 finger4 finger5 finger1 finger2 finger3',
  );
});

test('kalai 2 makes each gesture twice', () => {
  expect(formatGestures('rupakam', 2)).toBe('clap clap clap clap wave wave');
});

test('rejects an unknown talaId by name', () => {
  expect(() => getTala({ talaId: 'teental' })).toThrow('talaId "teental"');
});
