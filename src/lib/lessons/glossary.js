/** The term ids of each section of glossary.json, in reading order. */
export const GLOSSARY_SECTIONS = {
  cycle: ['tala', 'samam', 'avartanam', 'tempo', 'chapu', 'kalai'],
  hand: ['clapAndWave', 'laghu', 'drutam', 'anga'],
  voice: ['konnakol', 'pulse', 'sollu', 'gati', 'jati', 'crossRhythm', 'speed'],
  endings: ['tihai', 'karvai', 'korvai', 'eduppu'],
  instruments: ['tabla', 'tambura', 'kattai'],
};
