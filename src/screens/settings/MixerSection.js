import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { PlaybackNotice } from '../../components/transport/PlaybackNotice';
import { LAYERS } from '../../constants/music';
import { spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { selectPlaybackStatus } from '../../store/playbackSlice';
import { VolumeRow } from './VolumeRow';
import { useSetting } from './useSetting';

export function MixerSection() {
  const t = useTranslator();
  const sound = useSelector((state) => state.practice.sound);
  const [isReverbOn, changeReverb] = useSetting('reverbOn', sound);
  const hasAuditionFailed = useSelector(
    (state) => selectPlaybackStatus(state, 'audition') === 'failed',
  );
  return (
    <>
      <SectionLabel title={t('settings.mixer')} detail={t('settings.auditionHint')} />
      <RowGroup>
        <View style={styles.volumes}>
          {LAYERS.map((layer) => (
            <VolumeRow key={layer} layer={layer} />
          ))}
        </View>
        <SwitchRow title={t('settings.reverb')} isOn={isReverbOn} onChange={changeReverb} />
      </RowGroup>
      {hasAuditionFailed && <PlaybackNotice source="audition" />}
    </>
  );
}

const styles = StyleSheet.create({
  volumes: { gap: spacing.xs, paddingTop: 14 },
});
