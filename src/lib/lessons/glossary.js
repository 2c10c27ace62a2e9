/** The term ids of each section of glossary.json, in reading order. */
export const GLOSSARY_SECTIONS = {
  cycle: ['tala', 'samam', 'avartanam', 'tempo', 'chapu', 'kalai'],
  hand: ['clapAndWave', 'laghu', 'drutam', 'anga'],
  voice: ['konnakol', 'pulse', 'accent', 'sollu', 'gati', 'jati', 'crossRhythm', 'speed'],
  endings: ['cadence', 'tihai', 'karvai', 'korvai', 'eduppu'],
  instruments: ['tabla', 'tambura', 'kattai'],
};

/** The lesson that first explains each term. Terms that only other screens use have none. */
export const TERM_LESSON_IDS = {
  tala: 1,
  samam: 1,
  avartanam: 1,
  clapAndWave: 2,
  laghu: 2,
  drutam: 2,
  konnakol: 3,
  pulse: 3,
  accent: 3,
  tempo: 3,
  sollu: 4,
  gati: 5,
  tabla: 5,
  crossRhythm: 10,
  chapu: 12,
  speed: 15,
  cadence: 20,
  tihai: 20,
  karvai: 20,
  tambura: 20,
  korvai: 22,
};
