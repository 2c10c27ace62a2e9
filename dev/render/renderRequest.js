import { z } from 'zod';
import samples from '../../data/samples.json';
import { applyMixerSettings } from '../../src/lib/applyMixerSettings';
import { DEFAULT_ENGINE_CONFIG, engineConfigSchema } from '../../src/lib/engineConfig';
import { buildPhraseSequence } from '../../src/lib/phrase/phraseSequence';
import { buildSequence, createTransport } from '../../src/lib/sequence';
import { DEFAULT_SETTINGS, settingsSchema } from '../../src/lib/settings';
import { parseWithSchema } from '../../src/lib/validation';
import { createVirtualClockAudioEngine } from '../engine/createVirtualClockAudioEngine';
import { phraseRequestSchema, resolvePhrase } from './resolvePhrase';

const MAX_DURATION_SECONDS = 8 * 3600;
// The audio is held in memory: 10 minutes at 48 kHz.
const MAX_AUDIO_FRAME_COUNT = 600 * 48_000;
const NOTIFICATION = { title: '', subtitle: '', stopLabel: '' };

/** Returns a schema for an object that takes the fields it omits from `defaults`. */
function addDefaults(schema, defaults) {
  return z
    .looseObject({})
    .transform((fields) => ({ ...defaults, ...fields }))
    .pipe(schema.strict());
}

const requestSchema = z.strictObject({
  config: addDefaults(engineConfigSchema, DEFAULT_ENGINE_CONFIG),
  durationSeconds: z.number().positive().max(MAX_DURATION_SECONDS),
  settings: addDefaults(settingsSchema, DEFAULT_SETTINGS).default(DEFAULT_SETTINGS),
  sampleRate: z.int().min(8000).max(192_000).default(48_000),
  seed: z.int().default(1),
  phrase: phraseRequestSchema.optional(),
});

/**
 * Plays a request (docs/render.md) on the virtual clock. Resolves to `{ hits, sampleRate, audio }`,
 * where `audio` is `{ left, right, frameIndex }` with `hasAudio`, and null without.
 */
export async function renderRequest(unparsedRequest, { hasAudio = false } = {}) {
  const request = parseWithSchema(requestSchema, unparsedRequest);
  const { config, durationSeconds, sampleRate, seed } = request;
  const phrase = request.phrase && resolvePhrase(config, request.phrase);
  const { tempoBpm, sound, droneOn } = phrase ?? config;
  const maxAudioSeconds = Math.floor(MAX_AUDIO_FRAME_COUNT / sampleRate);
  if (hasAudio && durationSeconds > maxAudioSeconds) {
    throw new RangeError(
      `durationSeconds is ${durationSeconds}. With audio, expected at most ${maxAudioSeconds}.`,
    );
  }

  const { audioEngine, device } = createVirtualClockAudioEngine({ sampleRate, seed });
  await audioEngine.loadSamples(samples);
  applyMixerSettings(audioEngine, request.settings);
  await audioEngine.startPlayback(
    {
      sequence: phrase ? buildPhraseSequence(phrase) : buildSequence(config),
      transport: createTransport(tempoBpm),
      sound,
      droneOn,
    },
    NOTIFICATION,
  );

  let audio = null;
  if (hasAudio) audio = device.recordOutput(durationSeconds);
  else device.advanceClock(durationSeconds);
  return { hits: device.getHits(), sampleRate, audio };
}
