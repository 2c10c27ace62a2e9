/** Pulses per beat of the five gatis. */
export const GATI_NADAIS = [3, 4, 5, 7, 9];
/** Pulses per beat for chapu counting and first exercises. */
export const SPARSE_NADAIS = [1, 2];
export const NADAIS = [...SPARSE_NADAIS, ...GATI_NADAIS];

export const KALAIS = [1, 2];
export const PHRASE_MODES = ['resetPerBeat', 'continuous'];
export const SPEEDS = ['first', 'second'];
export const SOUNDS = ['voice', 'tabla'];
export const LAYERS = ['click', 'voice', 'tabla', 'drone'];
export const DRONE_PITCHES = ['A', 'A#', 'B', 'C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#'];
