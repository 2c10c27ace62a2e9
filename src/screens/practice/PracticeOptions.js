import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SegmentedControl, ToggleSegment } from '../../components/SegmentedControl';
import { SoundControl, SpeedControl } from '../../components/pickers/RecitationControls';
import { PHRASE_MODES } from '../../constants/music';
import { spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { isLadderActive } from '../../lib/trainer/trainerOptions';
import { practiceChanged } from '../../store/practiceSlice';

/** The phrase mode, speed, sound and drone controls. */
export function PracticeOptions() {
  const t = useTranslator();
  const dispatch = useDispatch();
  const phraseMode = useSelector((state) => state.practice.phraseMode);
  const nadai = useSelector((state) => state.practice.nadai);
  const hasLadder = useSelector((state) => isLadderActive(state.trainer.nadaiLadder));
  const speed = useSelector((state) => state.practice.speed);
  const sound = useSelector((state) => state.practice.sound);
  const droneOn = useSelector((state) => state.practice.droneOn);
  const dronePitch = useSelector((state) => state.settings.dronePitch);
  const createChangeHandler = (field) => (value) => dispatch(practiceChanged({ [field]: value }));

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={t('practice.phraseMode')}
        options={PHRASE_MODES.map((value) => ({ value, title: t(`music.phraseModes.${value}`) }))}
        value={phraseMode}
        onChange={createChangeHandler('phraseMode')}
        style={styles.wideControl}
      />
      <ToggleSegment
        title={t('practice.drone', { pitch: dronePitch })}
        isOn={droneOn}
        onChange={createChangeHandler('droneOn')}
        style={styles.narrowControl}
      />
      <SpeedControl
        nadai={hasLadder ? null : nadai}
        speed={speed}
        onChange={createChangeHandler('speed')}
        style={styles.wideControl}
      />
      <SoundControl
        sound={sound}
        onChange={createChangeHandler('sound')}
        style={styles.narrowControl}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Two aligned columns; a control whose text does not fit wraps onto its own row.
  wideControl: { flexGrow: 1, flexShrink: 1, minWidth: '63%' },
  narrowControl: { flexGrow: 1, flexShrink: 1, minWidth: '34%' },
});
