import commonTalas from '../../data/talas.json';

/** Beats in the laghu of each jati. */
export const LAGHU_BEATS = { tisra: 3, chatusra: 4, khanda: 5, misra: 7, sankirna: 9 };

/** Anga types of each suladi family, in order. */
export const SULADI_FAMILIES = {
  dhruva: ['laghu', 'drutam', 'laghu', 'laghu'],
  matya: ['laghu', 'drutam', 'laghu'],
  rupaka: ['drutam', 'laghu'],
  jhampa: ['laghu', 'anudrutam', 'drutam'],
  triputa: ['laghu', 'drutam', 'drutam'],
  ata: ['laghu', 'laghu', 'drutam', 'drutam'],
  eka: ['laghu'],
};

const DIGIT_COUNT = 5;

function listAngaGestures(type, laghuBeats) {
  if (type === 'anudrutam') return ['clap'];
  if (type === 'drutam') return ['clap', 'wave'];
  const fingerCounts = Array.from(
    { length: laghuBeats - 1 },
    (_, index) => `finger${(index % DIGIT_COUNT) + 1}`,
  );
  return ['clap', ...fingerCounts];
}

/** Returns the id of a suladi tala, such as `chatusraRupaka`. */
export function getSuladiTalaId(jati, family) {
  return jati + family[0].toUpperCase() + family.slice(1);
}

function createSuladiTala(jati, family) {
  const angaTypes = SULADI_FAMILIES[family];
  const angaGestures = angaTypes.map((type) => listAngaGestures(type, LAGHU_BEATS[jati]));
  const gestures = angaGestures.flat();
  return {
    id: getSuladiTalaId(jati, family),
    jati,
    family,
    beats: gestures.length,
    angas: angaTypes.map((type, index) => ({ type, beats: angaGestures[index].length })),
    gestures,
  };
}

function doubleGestures(tala) {
  return {
    ...tala,
    beats: tala.beats * 2,
    angas: tala.angas.map((anga) => ({ ...anga, beats: anga.beats * 2 })),
    gestures: tala.gestures.flatMap((gesture) => [gesture, gesture]),
  };
}

export const COMMON_TALAS = commonTalas;

export const PLAIN_MISRA_CHAPU = {
  ...commonTalas.find((tala) => tala.id === 'misraChapu'),
  id: 'plainMisraChapu',
  gestures: ['clap', 'none', 'none', 'clap', 'none', 'clap', 'none'],
};

export const SULADI_TALAS = Object.keys(SULADI_FAMILIES).flatMap((family) =>
  Object.keys(LAGHU_BEATS).map((jati) => createSuladiTala(jati, family)),
);

const talasById = new Map(
  [...COMMON_TALAS, PLAIN_MISRA_CHAPU, ...SULADI_TALAS].map((tala) => [
    tala.id,
    { 1: tala, 2: doubleGestures(tala) },
  ]),
);

export const TALA_IDS = [...talasById.keys()];

/**
 * Returns `{ id, beats, angas, gestures }` for a config or phrase. In `kalai` 2 each gesture is
 * made twice. Equal arguments return the same object.
 */
export function getTala({ talaId, kalai = 1 }) {
  const tala = talasById.get(talaId)?.[kalai];
  if (!tala) throw new RangeError(`No tala has talaId "${talaId}" and kalai ${kalai}`);
  return tala;
}
