import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, jatiColors, spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useTranslator } from '../../hooks/useTranslator';
import { formatTalaName, joinLabels } from '../../lib/labels';
import { LESSONS } from '../../lib/lessons/lessons';
import { selectPhraseCount } from '../../store/phrasesSlice';
import { selectDoneLessonCount } from '../../store/progressSlice';
import { HomeTile, TileIcon } from './HomeTile';
import { ProgressRing } from './ProgressRing';

// At the default text size. On a narrower screen, or with larger text, every tile takes a row.
const MIN_TWO_COLUMN_WIDTH = 280;

function LessonsTile() {
  const t = useTranslator();
  const doneCount = useSelector(selectDoneLessonCount);
  const lessonCount = LESSONS.length;
  return (
    <HomeTile
      isWide
      routeName="LessonList"
      title={t('home.lessons.title')}
      detail={t(doneCount === lessonCount ? 'home.lessons.completeDetail' : 'home.lessons.detail')}
      label={t('home.lessons.label', { doneCount, lessonCount })}
    >
      <ProgressRing count={doneCount} total={lessonCount} />
    </HomeTile>
  );
}

function PracticeTile({ isWide }) {
  const t = useTranslator();
  const talaId = useSelector((state) => state.practice.talaId);
  const tempoBpm = useSelector((state) => state.practice.tempoBpm);
  return (
    <HomeTile
      routeName="Practice"
      title={t('common.tabs.Practice')}
      detail={joinLabels(formatTalaName(t, talaId), t('playback.tempoValue', { tempoBpm }))}
      isWide={isWide}
    >
      <TileIcon name="hand-right" color={colors.actionFill} />
    </HomeTile>
  );
}

function ExplorerTile({ isWide }) {
  const t = useTranslator();
  const count = useSelector(selectPhraseCount);
  return (
    <HomeTile
      routeName="Explorer"
      title={t('common.tabs.Explorer')}
      detail={
        count > 0 ? t('home.explorer.phraseCount', { count }) : t('home.explorer.emptyDetail')
      }
      isWide={isWide}
    >
      <TileIcon name="grid" color={jatiColors[6]} />
    </HomeTile>
  );
}

function SettingsTile() {
  const t = useTranslator();
  const dronePitch = useSelector((state) => state.settings.dronePitch);
  return (
    <HomeTile
      isWide
      routeName="Settings"
      title={t('home.settings.title')}
      detail={t('home.settings.detail', { pitch: dronePitch })}
    >
      <TileIcon name="options" color={colors.phraseHighlight} />
    </HomeTile>
  );
}

export function HomeTiles() {
  const fontScale = useFontScale();
  const isSingleColumn = useWindowDimensions().width / fontScale < MIN_TWO_COLUMN_WIDTH;
  return (
    <>
      <LessonsTile />
      <View style={isSingleColumn ? styles.column : styles.row}>
        <PracticeTile isWide={isSingleColumn} />
        <ExplorerTile isWide={isSingleColumn} />
      </View>
      <SettingsTile />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.md },
});
