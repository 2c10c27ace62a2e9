import { SOUNDS, SPEEDS } from '../../constants/music';
import { useTranslator } from '../../hooks/useTranslator';
import { countPulsesPerBeat } from '../../lib/engineConfig';
import { SegmentedControl } from '../SegmentedControl';

/**
 * First or second speed. Schools number speeds differently, so each shows its pulses per beat,
 * unless `nadai` is null.
 */
export function SpeedControl({ nadai, speed, ...controlProps }) {
  const t = useTranslator();
  const options = SPEEDS.map((value) => {
    const title = t(`music.shortSpeeds.${value}`);
    const label = t(`music.speeds.${value}`);
    if (nadai === null) return { value, title, label };
    const caption = t('music.pulsesPerBeat', {
      pulseCount: countPulsesPerBeat({ nadai, speed: value }),
    });
    return { value, title, caption, label: `${label}, ${caption}` };
  });
  return (
    <SegmentedControl label={t('music.speed')} options={options} value={speed} {...controlProps} />
  );
}

export function SoundControl({ sound, ...controlProps }) {
  const t = useTranslator();
  const options = SOUNDS.map((value) => ({ value, title: t(`music.sounds.${value}`) }));
  return (
    <SegmentedControl label={t('music.sound')} options={options} value={sound} {...controlProps} />
  );
}
