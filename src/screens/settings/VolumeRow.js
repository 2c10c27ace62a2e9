import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Slider } from '../../components/Slider';
import { MAX_VOLUME } from '../../constants/limits';
import { colors, spacing } from '../../constants/theme';
import { VOLUME_FIELDS } from '../../lib/settings';
import { selectPlayingSource } from '../../store/playbackSlice';
import { selectPlaybackConfig } from '../../store/playbackSources';
import { useSetting } from './useSetting';

const LAYER_ICONS = { click: 'pulse', voice: 'chatbubble-ellipses', tabla: 'disc', drone: 'radio' };
// Fixed column widths, at the default text size, that align the four sliders.
const TITLE_WIDTH = 60;
const VALUE_WIDTH = 42;

/** True while another screen plays without `layer`, so that its slider has no audible effect. */
function selectIsLayerUnused(state, layer) {
  const source = selectPlayingSource(state);
  if (source === null || source === 'audition' || layer === 'click') return false;
  const { sound, droneOn } = selectPlaybackConfig(state);
  return layer === 'drone' ? !droneOn : layer !== sound;
}

export function VolumeRow({ layer }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [volume, changeVolume] = useSetting(VOLUME_FIELDS[layer], layer);
  const isUnused = useSelector((state) => selectIsLayerUnused(state, layer));
  const title = t(`settings.layers.${layer}`);
  const valueText = volume === 0 ? t('settings.muted') : String(volume);
  const iconColor = volume === 0 || isUnused ? colors.captionText : colors.actionFill;

  return (
    <View style={styles.row}>
      <Icon name={LAYER_ICONS[layer]} color={iconColor} />
      <View style={{ width: TITLE_WIDTH * fontScale }}>
        <AppText variant="value">{title}</AppText>
        {isUnused && (
          <AppText variant="diagram" color={colors.captionText} maxFontSizeMultiplier={2}>
            {t('settings.unused')}
          </AppText>
        )}
      </View>
      <View style={[styles.control, { minWidth: 3 * VALUE_WIDTH * fontScale }]}>
        <Slider
          label={t('settings.volume', { layer: title })}
          value={volume}
          valueText={valueText}
          min={0}
          max={MAX_VOLUME}
          accessibilityStep={5}
          onChange={changeVolume}
          style={styles.slider}
        />
        <AppText
          aria-hidden
          variant="secondary"
          color={colors.bodyText}
          align="right"
          isTabular
          style={{ width: VALUE_WIDTH * fontScale }}
        >
          {valueText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the slider wraps onto its own line.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  control: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
});
