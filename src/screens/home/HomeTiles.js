import { StyleSheet, View } from 'react-native';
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

// At the default text size. With larger text, the two half-width tiles take a row each.
const MIN_HALF_TILE_WIDTH = 120;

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

function PracticeTile({ style }) {
  const t = useTranslator();
  const talaId = useSelector((state) => state.practice.talaId);
  const tempoBpm = useSelector((state) => state.practice.tempoBpm);
  return (
    <HomeTile
      routeName="Practice"
      title={t('common.tabs.Practice')}
      detail={joinLabels(formatTalaName(t, talaId), t('playback.tempoValue', { tempoBpm }))}
      style={style}
    >
      <TileIcon name="hand-right" color={colors.actionFill} />
    </HomeTile>
  );
}

function ExplorerTile({ style }) {
  const t = useTranslator();
  const count = useSelector(selectPhraseCount);
  return (
    <HomeTile
      routeName="Explorer"
      title={t('common.tabs.Explorer')}
      detail={
        count > 0 ? t('home.explorer.phraseCount', { count }) : t('home.explorer.emptyDetail')
      }
      style={style}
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
  const halfTileStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_HALF_TILE_WIDTH * fontScale };
  return (
    <>
      <LessonsTile />
      <View style={styles.row}>
        <PracticeTile style={halfTileStyle} />
        <ExplorerTile style={halfTileStyle} />
      </View>
      <SettingsTile />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
