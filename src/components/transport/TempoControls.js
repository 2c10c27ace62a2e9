import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../constants/limits';
import { colors } from '../../constants/theme';
import { LanguageContext } from '../../hooks/useLanguage';
import { useTranslator } from '../../hooks/useTranslator';
import { appendTap, calculateTapTempo } from '../../lib/tapTempo';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Slider } from '../Slider';

/** The tempo as a large number. Screen readers get it from TempoSlider. */
export function TempoReadout({ tempoBpm }) {
  const t = useTranslator();
  return (
    <View aria-hidden style={styles.readout}>
      {/* The digits are Latin in every language, and the Noto fonts need a taller line. */}
      <LanguageContext value="en">
        <AppText variant="tempo" isTabular>
          {tempoBpm}
        </AppText>
      </LanguageContext>
      <AppText
        variant="label"
        color={colors.captionText}
        maxFontSizeMultiplier={1}
        style={styles.unit}
      >
        {t('playback.tempoUnit')}
      </AppText>
    </View>
  );
}

export function TempoSlider({
  tempoBpm,
  min = MIN_TEMPO_BPM,
  max = MAX_TEMPO_BPM,
  onChange,
  style,
}) {
  const t = useTranslator();
  return (
    <Slider
      label={t('playback.tempo')}
      value={tempoBpm}
      valueText={t('playback.tempoValue', { tempoBpm })}
      min={min}
      max={max}
      onChange={onChange}
      style={style}
    />
  );
}

export function TapTempoButton({ onChange }) {
  const t = useTranslator();
  const tapTimesMs = useRef([]);

  // The event's own timestamp is unaffected by a busy JavaScript thread.
  const recordTap = ({ timeStamp }) => {
    tapTimesMs.current = appendTap(tapTimesMs.current, timeStamp);
    const tempoBpm = calculateTapTempo(tapTimesMs.current);
    if (tempoBpm !== null) onChange(tempoBpm);
  };

  return (
    <Button
      isCompact
      title={t('playback.tap')}
      label={t('playback.tapTempo')}
      onPress={recordTap}
      style={styles.tapButton}
    />
  );
}

const styles = StyleSheet.create({
  // Wide enough for three digits, so that the buttons beside it never move.
  readout: { minWidth: 66, alignItems: 'center' },
  unit: { marginTop: -3 },
  tapButton: { flexBasis: 56, flexShrink: 1, paddingHorizontal: 0 },
});
