import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { ToggleSegment } from '../../components/SegmentedControl';
import { PlayButton } from '../../components/transport/PlayButton';
import { TempoReadout, TempoSlider } from '../../components/transport/TempoControls';
import { colors, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import {
  lessonTempoChanged,
  listenAndRepeatToggled,
  selectIsListenAndRepeatOn,
  selectLessonTempo,
} from '../../store/lessonSlice';

function TempoLimit({ tempoBpm }) {
  return (
    <AppText aria-hidden variant="diagram" weight="bold" color={colors.captionText}>
      {tempoBpm}
    </AppText>
  );
}

/** Play, listen and repeat, and the tempo within the range of `lesson`. */
export function LessonTransport({ lesson }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const tempoBpm = useSelector(selectLessonTempo);
  const isListenAndRepeatOn = useSelector(selectIsListenAndRepeatOn);
  return (
    <View style={styles.transport}>
      <View style={styles.flexible}>
        <View style={styles.row}>
          <TempoReadout tempoBpm={tempoBpm} />
          <ToggleSegment
            title={t('lessons.listenAndRepeat')}
            isOn={isListenAndRepeatOn}
            onChange={(isOn) => dispatch(listenAndRepeatToggled(isOn))}
            style={styles.flexible}
          />
        </View>
        <View style={styles.row}>
          <TempoLimit tempoBpm={lesson.tempoMin} />
          <TempoSlider
            tempoBpm={tempoBpm}
            min={lesson.tempoMin}
            max={lesson.tempoMax}
            onChange={(value) => dispatch(lessonTempoChanged(value))}
            style={styles.flexible}
          />
          <TempoLimit tempoBpm={lesson.tempoMax} />
        </View>
      </View>
      <PlayButton source="lesson" />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
});
