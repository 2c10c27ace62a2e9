import { VOLUME_FIELDS } from './settings';

/** Sends the volumes, drone pitch and reverb of `settings` to `audioEngine`. */
export function applyMixerSettings(audioEngine, settings) {
  for (const [layer, field] of Object.entries(VOLUME_FIELDS)) {
    audioEngine.setGain(layer, settings[field]);
  }
  audioEngine.setDronePitch(settings.dronePitch);
  audioEngine.setReverbOn(settings.reverbOn);
}
