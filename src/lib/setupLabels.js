import { formatNadaiName, formatTalaName, joinLabels } from './labels';
import { truncateName } from './names';
import { listEnabledOptions } from './trainer/trainerOptions';

/** Returns the tala, nadai and tempo of an EngineConfig, such as "Adi · Khanda · 50 BPM". */
export function formatConfigSummary(t, { talaId, nadai, tempoBpm }) {
  return joinLabels(
    formatTalaName(t, talaId),
    formatNadaiName(t, nadai),
    t('playback.tempoValue', { tempoBpm }),
  );
}

/** Returns formatConfigSummary followed by the phrase length and each choice that is not a default. */
export function formatPresetSummary(t, { config, trainer }) {
  const details = [
    t('music.syllableCount', { count: config.phraseLength }),
    config.phraseMode === 'continuous' && t('music.phraseModes.continuous'),
    config.kalai === 2 && t('music.twoKalai'),
    config.speed === 'second' && t('music.shortSpeeds.second'),
    config.sound === 'tabla' && t('music.sounds.tabla'),
    config.droneOn && t('settings.layers.drone'),
    listEnabledOptions(trainer).length > 0 && t('trainer.title'),
  ];
  return joinLabels(formatConfigSummary(t, config), ...details.filter(Boolean));
}

export function suggestPresetName(t, { talaId, nadai, tempoBpm }) {
  const names = { tala: formatTalaName(t, talaId), nadai: formatNadaiName(t, nadai) };
  return truncateName(t('presets.suggestedName', { ...names, tempoBpm }));
}
