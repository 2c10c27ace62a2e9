import { createAudioEngine } from '../../modules/tala-engine/src/createAudioEngine';
import { encodeSampleBank } from './WasmCore';

/**
 * Returns an AudioEngine on the WebAssembly core, and the `device` through which tests observe and
 * disturb it.
 *
 * - `core` is a WasmCore for the calls that need no playback.
 * - `readSampleFile(file)` returns or resolves to the file's bytes, which are empty if it is missing.
 * - `openOutput({ sampleBank, onHits, onPulse, onFinish })` returns a VirtualOutput or a
 *   BrowserOutput. It stays open from a start until that playback's tail is over.
 */
export function createWasmAudioEngine({
  core,
  readSampleFile,
  openOutput,
  maxHitCount = Infinity,
}) {
  let sampleBank;
  let mixerSettings;
  let emitEvent;
  let isPulseEventEnabled = false;
  let shouldFailNextStart = false;
  let status = 'stopped';
  let output = null;
  let hits = [];

  function closeOutput(nextStatus) {
    output?.close();
    output = null;
    status = nextStatus;
  }

  const outputHandlers = {
    onHits(newHits) {
      newHits.forEach((hit) => hits.push(hit));
      if (hits.length > maxHitCount) hits = hits.slice(-maxHitCount / 2);
    },
    onPulse(playhead) {
      if (isPulseEventEnabled && status === 'playing') emitEvent('pulse', playhead);
    },
    onFinish() {
      const isComplete = status === 'playing';
      closeOutput('stopped');
      if (isComplete) emitEvent('playbackEnd', { isComplete });
    },
  };

  const binding = {
    async loadSamples(samples, syllables) {
      const files = await Promise.all(samples.map(({ file }) => readSampleFile(file)));
      sampleBank = encodeSampleBank(samples, files, syllables);
      core.loadSampleBank(sampleBank);
    },

    async start(sequence, transport) {
      try {
        if (shouldFailNextStart) throw new Error('The audio device did not start.');
        output ??= openOutput({ sampleBank, ...outputHandlers });
        output.runCommand('setMixerSettings', [mixerSettings]);
        output.runCommand('start', [sequence, transport]);
        hits = [];
        status = 'playing';
        await output.waitUntilOpen();
      } catch (error) {
        shouldFailNextStart = false;
        closeOutput('failed');
        throw error;
      }
    },

    stop() {
      status = 'stopped';
      output?.runCommand('stop', []);
    },

    setSequence: (sequence) => output?.runCommand('setSequence', [sequence]),
    setTransport: (transport) => output?.runCommand('setTransport', [transport]),

    setMixerSettings(settings) {
      mixerSettings = settings;
      output?.runCommand('setMixerSettings', [settings]);
    },

    getCyclePulses: (sequence, cycleIndex) => core.getCyclePulses(sequence, cycleIndex),
    countRealignmentCycles: (sequence) => core.countRealignmentCycles(sequence),
    getPlayhead: () => (status === 'playing' ? output.getPlayhead() : null),
    getPlaybackStatus: () => status,

    setEventListener(listener) {
      emitEvent = listener;
    },

    setPulseEventsEnabled(isEnabled) {
      isPulseEventEnabled = isEnabled;
    },
  };

  const device = {
    interrupt() {
      const wasPlaying = status === 'playing';
      closeOutput(wasPlaying ? 'paused' : status);
      if (wasPlaying) emitEvent('interruption');
    },

    failNextStart() {
      shouldFailNextStart = true;
    },

    isOpen: () => output !== null,
    getHits: () => [...hits],
    advanceClock: (seconds) => output?.advanceClock(seconds),

    recordOutput(durationSeconds) {
      if (!output) throw new Error('recordOutput was called while the device is closed.');
      return output.recordOutput(durationSeconds);
    },
  };

  return { audioEngine: createAudioEngine(binding), device };
}
