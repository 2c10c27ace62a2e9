import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Slider } from '../../components/Slider';
import { MAX_VOLUME } from '../../constants/limits';
import { colors, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { VOLUME_FIELDS } from '../../lib/settings';
import { selectPlayingSource } from '../../store/playbackSlice';
import { selectPlaybackConfig } from '../../store/playbackSources';
import { useSetting } from './useSetting';

const LAYER_ICONS = { click: 'pulse', voice: 'chatbubble-ellipses', tabla: 'disc', drone: 'radio' };

/** True while another screen plays without `layer`, so that its slider has no audible effect. */
function selectIsLayerUnused(state, layer) {
  const source = selectPlayingSource(state);
  if (source === null || source === 'audition' || layer === 'click') return false;
  const { sound, droneOn } = selectPlaybackConfig(state);
  return layer === 'drone' ? !droneOn : layer !== sound;
}

export function VolumeRow({ layer }) {
  const t = useTranslator();
  const [volume, changeVolume] = useSetting(VOLUME_FIELDS[layer], layer);
  const isUnused = useSelector((state) => selectIsLayerUnused(state, layer));
  const title = t(`settings.layers.${layer}`);
  const valueText = volume === 0 ? t('settings.muted') : String(volume);
  const iconColor = volume === 0 || isUnused ? colors.captionText : colors.actionFill;

  return (
    <View>
      <View style={styles.heading}>
        <Icon name={LAYER_ICONS[layer]} color={iconColor} />
        <AppText variant="value">{title}</AppText>
        {isUnused && (
          <AppText variant="secondary" color={colors.captionText}>
            {t('settings.unused')}
          </AppText>
        )}
        <AppText
          aria-hidden
          variant="control"
          color={colors.bodyText}
          isTabular
          style={styles.value}
        >
          {valueText}
        </AppText>
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  value: { marginLeft: 'auto' },
  // The target overlaps the heading, so that the track is nearer its own title than the next.
  slider: { marginTop: -spacing.xs },
});
