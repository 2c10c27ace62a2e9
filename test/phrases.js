import fc from 'fast-check';
import { KALAIS, NADAIS, SOUNDS, SPEEDS } from '../src/constants/music';
import { createPhrase, getLandingGrid, getStartGrid } from '../src/lib/phrase/phrase';
import { parsePhraseText } from '../src/lib/phrase/text/phraseText';
import { createJatiTile, createTile, setTileNadai } from '../src/lib/phrase/tiles';
import { SYLLABLE_IDS } from '../src/lib/syllables';
import { TALA_IDS } from '../src/lib/talas';

/** Returns the phrase with the tiles of `text`, and `fields` in place of the defaults. */
export function createPhraseFromText(text, fields) {
  const { phrase, error } = parsePhraseText(text, createPhrase());
  if (error) throw error;
  return createPhrase({ ...phrase, ...fields });
}

const stepsArbitrary = fc.array(fc.constantFrom(null, ...SYLLABLE_IDS), {
  minLength: 1,
  maxLength: 32,
});

const tileArbitrary = fc
  .tuple(
    fc.oneof(fc.integer({ min: 1, max: 9 }).map(createJatiTile), stepsArbitrary.map(createTile)),
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 6 }, fc.constantFrom(...NADAIS)),
  )
  .map(([tile, nadai]) => setTileNadai(tile, nadai));

const offsetArbitrary = fc.oneof(fc.constant(0), fc.nat());

/** Generates valid phrases of at least one tile, with every setting varied. */
export const phraseArbitrary = fc
  .record({
    items: fc.array(tileArbitrary, { minLength: 1, maxLength: 64 }),
    talaId: fc.constantFrom(...TALA_IDS),
    kalai: fc.constantFrom(...KALAIS),
    nadai: fc.constantFrom(...NADAIS),
    speed: fc.constantFrom(...SPEEDS),
    tempoBpm: fc.integer({ min: 30, max: 240 }),
    sound: fc.constantFrom(...SOUNDS),
    droneOn: fc.boolean(),
    isPhraseDoubled: fc.boolean(),
    startOffsetPulses: offsetArbitrary,
    eduppuPulses: offsetArbitrary,
    repeatCount: fc.constantFrom(null, 1, 3),
    hasCountIn: fc.boolean(),
  })
  .map((fields) =>
    createPhrase({
      ...fields,
      startOffsetPulses: fields.startOffsetPulses % getStartGrid(fields).pulsesPerCycle,
      eduppuPulses: fields.eduppuPulses % getLandingGrid(fields).pulsesPerCycle,
    }),
  );
