// Times are milliseconds from the start of the source file. They are model-labelled, from
// waveforms and spectrograms.

const TA_TAKE = { source: 'ta', startMs: 102, vowelMs: 121, endMs: 320 };

/**
 * The takes of each syllable in KLettres' Spanish set. `coda` is a nasal that is joined on at
 * `endMs`; its `speed` matches its pitch to the end of the vowel.
 */
export const VOICE_CUT_POINTS = {
  ta: [TA_TAKE],
  ka: [{ source: 'ka', startMs: 57, vowelMs: 81, endMs: 280 }],
  ki: [
    { source: 'qui', startMs: 95, vowelMs: 134, endMs: 310 },
    { source: 'ki', startMs: 53, vowelMs: 90, endMs: 260 },
  ],
  // The cut starts at the burst, after the pre-voicing.
  ṭa: [{ source: 'da', startMs: 213, vowelMs: 227, endMs: 410 }],
  di: [{ source: 'di', startMs: 286, vowelMs: 316, endMs: 490 }],
  mi: [{ source: 'mi', startMs: 160, vowelMs: 190, endMs: 370 }],
  ju: [
    { source: 'llu', startMs: 210, vowelMs: 256, endMs: 430 },
    { source: 'yu', startMs: 137, vowelMs: 167, endMs: 340 },
  ],
  nu: [{ source: 'nu', startMs: 233, vowelMs: 263, endMs: 430 }],
  gi: [{ source: 'gui', startMs: 159, vowelMs: 189, endMs: 350 }],
  na: [{ source: 'na', startMs: 143, vowelMs: 173, endMs: 320 }],
  tom: [
    {
      source: 'to',
      startMs: 142,
      vowelMs: 161,
      endMs: 285,
      coda: { source: 'mo', startMs: 68, endMs: 142, speed: 0.99 },
    },
  ],
  tam: [{ ...TA_TAKE, endMs: 222, coda: { source: 'ma', startMs: 75, endMs: 148, speed: 0.92 } }],
};

/** The takes of each stroke among Sonic Pi's `tabla_*` samples. */
export const TABLA_CUT_POINTS = {
  na: [{ source: 'na', attackMs: 0.3, endMs: 520 }],
  ke: [
    { source: 'ke1', attackMs: 0.3, endMs: 42 },
    { source: 'ke2', attackMs: 0.3, endMs: 42 },
  ],
  te: [
    { source: 'te1', attackMs: 2.7, endMs: 120 },
    { source: 'te_m', attackMs: 0.3, endMs: 120 },
  ],
  re: [{ source: 're', attackMs: 15, endMs: 130 }],
  // The open stroke, tun, rings a whole tone above the drum's Sa and would clash with the drone.
  tin: [
    { source: 'tas3', attackMs: 0.5, endMs: 600 },
    { source: 'tas2', attackMs: 0.3, endMs: 600 },
  ],
  // The other takes are clipped, or ring for seconds.
  ghe: [{ source: 'ghe1', attackMs: 5.2, endMs: 450 }],
};
