import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { StillHand } from '../../../components/hand/StillHand';
import { colors, radii, spacing } from '../../../constants/theme';
import { useLanguage } from '../../../hooks/useLanguage';
import { useTranslator } from '../../../hooks/useTranslator';
import { getGestureColor } from '../../../lib/gestureColor';
import { formatSyllable } from '../../../lib/labels';
import { listMeetingBeats } from '../../../lib/lessons/timeline';
import { listIntegers } from '../../../lib/numbers';
import { Figure, FigureCaption } from './Figure';

const MAX_COLUMN_WIDTH = 76;
const MIN_ONE_LINE_CAPTION_WIDTH = 50;
const MAX_HAND_HEIGHT = 58;
const DISC_SIZE = 28;
const LOOP_CLEARANCE = 12;
// By language. In narrower columns the captions would touch, so every second one is lowered.
const MIN_ONE_ROW_COLUMN_WIDTHS = { en: 35, ta: 44, hi: 39 };

/** Each returns the `{ caption, color, isFilled }` of a marked beat, or false for a plain one. */
const BEAT_MARKERS = {
  samam: (t, timeline, beatIndex) =>
    beatIndex === 0 && {
      caption: t('lessons.pictures.samam'),
      color: colors.actionFill,
      isFilled: true,
    },
  gestures: (t, { gestures }, beatIndex) => ({
    caption: t(`music.gestures.${gestures[beatIndex]}`),
    color: getGestureColor(gestures[beatIndex]),
    isFilled: ['clap', 'wave'].includes(gestures[beatIndex]),
  }),
  phraseStarts: (t, timeline, beatIndex) =>
    listMeetingBeats(timeline).includes(beatIndex) && {
      caption: formatSyllable(t, timeline.blocks[0].syllables[0]),
      color: colors.phraseHighlight,
      isFilled: true,
    },
};

function formatBeatCaptions(captions) {
  return captions.filter(Boolean).join(', ');
}

function BeatDisc({ beatIndex, caption, color, isFilled, isCaptionLowered, width }) {
  return (
    <View style={[styles.column, { width }]}>
      <View style={[styles.disc, isFilled && { backgroundColor: color, borderColor: color }]}>
        <AppText
          variant="control"
          weight="heavy"
          maxFontSizeMultiplier={1}
          color={isFilled ? colors.actionText : colors.titleText}
        >
          {beatIndex + 1}
        </AppText>
      </View>
      {isCaptionLowered && <View style={styles.leaderLine} />}
      <FigureCaption
        color={color}
        weight={isFilled ? 'bold' : 'regular'}
        numberOfLines={1}
        style={styles.discCaption}
      >
        {caption}
      </FigureCaption>
    </View>
  );
}

/** The beats of one cycle on a loop. `highlight` is a key of BEAT_MARKERS. */
export function CyclePicture({ timeline, highlight, width }) {
  const t = useTranslator();
  const language = useLanguage();
  const markers = timeline.gestures.map((_, index) => BEAT_MARKERS[highlight](t, timeline, index));
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, (width - 2 * spacing.xs) / markers.length);
  const isStaggered = markers.every(Boolean) && columnWidth < MIN_ONE_ROW_COLUMN_WIDTHS[language];
  const captions = markers.map((marker, index) => marker && `${index + 1} ${marker.caption}`);
  return (
    <Figure label={formatBeatCaptions(captions)} style={styles.cycle}>
      <View style={styles.loop} />
      {markers.map((marker, beatIndex) => (
        <BeatDisc
          key={beatIndex}
          beatIndex={beatIndex}
          isCaptionLowered={isStaggered && beatIndex % 2 === 1}
          width={columnWidth}
          {...marker}
        />
      ))}
    </Figure>
  );
}

/** The hand's pose on `beatCount` beats from the index `startBeat`. */
export function HandsPicture({ timeline: { gestures }, startBeat, beatCount, width }) {
  const t = useTranslator();
  const beatIndexes = listIntegers(startBeat, startBeat + beatCount);
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, width / beatCount);
  const separator = columnWidth < MIN_ONE_LINE_CAPTION_WIDTH ? '\n' : ' ';
  const formatCaption = (index) =>
    [index + 1, t(`music.gestures.${gestures[index]}`)].join(separator);
  return (
    <Figure label={formatBeatCaptions(beatIndexes.map(formatCaption))} style={styles.hands}>
      {beatIndexes.map((beatIndex) => (
        <View key={beatIndex} style={[styles.column, { width: columnWidth }]}>
          <StillHand
            gesture={gestures[beatIndex]}
            height={Math.min(MAX_HAND_HEIGHT, 1.25 * columnWidth)}
          />
          <FigureCaption color={getGestureColor(gestures[beatIndex])}>
            {formatCaption(beatIndex)}
          </FigureCaption>
        </View>
      ))}
    </Figure>
  );
}

const styles = StyleSheet.create({
  hands: { flexDirection: 'row', justifyContent: 'center' },
  column: { alignItems: 'center' },
  cycle: {
    alignSelf: 'center',
    flexDirection: 'row',
    paddingTop: LOOP_CLEARANCE,
    paddingHorizontal: spacing.xs,
  },
  // Runs through the discs and back over them, from the last beat to the first.
  loop: {
    position: 'absolute',
    top: 0,
    left: -spacing.xs,
    right: -spacing.xs,
    height: LOOP_CLEARANCE + DISC_SIZE / 2 + 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.inactiveFill,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inactiveFill,
    backgroundColor: colors.controlBackground,
  },
  leaderLine: {
    width: 1,
    height: 18,
    marginBottom: -spacing.xs,
    backgroundColor: colors.inactiveFill,
  },
  discCaption: { minWidth: 52, marginTop: spacing.xs },
});
