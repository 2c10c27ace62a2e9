import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { colors, iconSizes, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { formatNadaiName, formatSyllables } from '../../../lib/labels';
import { listBlocksInRange } from '../../../lib/lessons/timeline';
import { sumNumbers } from '../../../lib/numbers';
import { LaneStrip } from '../lanes/LaneStrip';
import { PhraseBlock } from '../lanes/PhraseBlock';
import { BLOCK_INSET, BLOCK_RADIUS, LANE_HEIGHT } from '../lanes/laneStyles';
import { useTimeline } from '../useTimeline';
import { Figure, FigureBracket, FigureCaption } from './Figure';

const MAX_PULSE_WIDTH = 64;
const ROW_TITLE_WIDTH = 68;
const ROW_HEIGHT = 24;
// Keeps each syllable near its onset, so that simultaneous syllables align between rows.
const MAX_ROW_TEXT_OFFSET = 16;

/** Returns the syllables of `beatCount` beats of `timeline` from the index `startBeat`. */
function listSyllables(timeline, startBeat, beatCount) {
  const startPulse = startBeat * timeline.pulsesPerBeat;
  const endPulse = startPulse + beatCount * timeline.pulsesPerBeat;
  const blocks = listBlocksInRange(timeline, startPulse, endPulse);
  const offset = blocks[0].startPulse;
  return blocks.flatMap((block) => block.syllables).slice(startPulse - offset, endPulse - offset);
}

/** A still excerpt of the two lanes. */
export function LanesPicture({ timeline, startBeat, beatCount, width }) {
  const t = useTranslator();
  const syllables = listSyllables(timeline, startBeat, beatCount);
  return (
    <Figure label={formatSyllables(t, syllables)} style={styles.excerpt}>
      <LaneStrip
        timeline={timeline}
        startBeat={startBeat}
        beatCount={beatCount}
        pulseWidth={Math.min(MAX_PULSE_WIDTH, width / syllables.length)}
      />
    </Figure>
  );
}

/** The phrase split into words of `wordLengths` syllables. */
export function WordsPicture({ timeline, wordLengths, width }) {
  const t = useTranslator();
  const { syllables } = timeline.blocks[0];
  const separatorsWidth = (wordLengths.length - 1) * iconSizes.md;
  const pulseWidth = Math.min(MAX_PULSE_WIDTH, (width - separatorsWidth) / syllables.length);
  const words = wordLengths.map((length, index) => {
    const startIndex = sumNumbers(wordLengths.slice(0, index));
    return syllables.slice(startIndex, startIndex + length);
  });
  return (
    <Figure label={words.map((word) => formatSyllables(t, word)).join(' + ')} style={styles.words}>
      {words.map((word, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="add" color={colors.bodyText} style={styles.separator} />}
          <View style={styles.stack}>
            <PhraseBlock syllables={word} pulseWidth={pulseWidth} hasAccent={index === 0} />
            <FigureCaption variant="value" color={colors.titleText} maxFontSizeMultiplier={1}>
              {word.length}
            </FigureCaption>
          </View>
        </Fragment>
      ))}
    </Figure>
  );
}

/** One beat's worth of `groups` of syllables beside a `title`. What passes the beat is cut off. */
function BeatRow({ title, titleColor, groups, groupRole, pulsesPerBeat, width, children }) {
  const t = useTranslator();
  const syllables = groups.flat().slice(0, pulsesPerBeat);
  const pulseWidth = (width - ROW_TITLE_WIDTH) / pulsesPerBeat;
  return (
    <Figure label={`${title}: ${formatSyllables(t, syllables)}`} style={[styles.row, { width }]}>
      <FigureCaption align="left" color={titleColor} style={styles.rowTitle}>
        {title}
      </FigureCaption>
      {groups.map((group, index) => (
        <PhraseBlock
          key={index}
          syllables={group}
          groupRole={groupRole}
          pulseWidth={pulseWidth}
          textOffset={Math.min(MAX_ROW_TEXT_OFFSET, pulseWidth / 2)}
          style={styles.rowBlock}
        />
      ))}
      {children}
    </Figure>
  );
}

function BeatRows({ children }) {
  const t = useTranslator();
  return (
    <View>
      <View style={styles.rows}>{children}</View>
      <FigureBracket caption={t('lessons.pictures.oneBeat')} style={styles.rowBracket} />
    </View>
  );
}

function ComparisonRow({ lesson, config, width }) {
  const t = useTranslator();
  const timeline = useTimeline(lesson, config);
  const { pulsesPerBeat } = timeline;
  return (
    <BeatRow
      title={
        config.speed ? t(`music.shortSpeeds.${config.speed}`) : formatNadaiName(t, config.nadai)
      }
      groups={listBlocksInRange(timeline, 0, pulsesPerBeat).map((block) => block.syllables)}
      pulsesPerBeat={pulsesPerBeat}
      width={width}
    />
  );
}

/** The first beat of `lesson` under each of `rows`, a change of its `nadai` or of its `speed`. */
export function ComparisonPicture({ lesson, rows, width }) {
  return (
    <BeatRows>
      {rows.map((config, index) => (
        <ComparisonRow key={index} lesson={lesson} config={config} width={width} />
      ))}
    </BeatRows>
  );
}

/** The first beat as it should sound, above the same beat squeezed by a gap at its end. */
export function AddedGapPicture({ timeline, width }) {
  const t = useTranslator();
  const syllables = listSyllables(timeline, 0, 1);
  return (
    <BeatRows>
      <BeatRow
        title={t('lessons.pictures.even')}
        titleColor={colors.successText}
        groups={[syllables]}
        pulsesPerBeat={syllables.length}
        width={width}
      />
      <BeatRow
        title={t('lessons.pictures.uneven')}
        titleColor={colors.errorText}
        groups={[syllables]}
        groupRole="gap"
        pulsesPerBeat={syllables.length + 1}
        width={width}
      >
        <View style={styles.addedGap}>
          <Icon name="close" size="sm" color={colors.errorText} />
        </View>
      </BeatRow>
    </BeatRows>
  );
}

const styles = StyleSheet.create({
  excerpt: { alignSelf: 'center', overflow: 'hidden' },
  stack: { gap: spacing.xs },
  words: { flexDirection: 'row', justifyContent: 'center' },
  separator: { marginTop: (LANE_HEIGHT - iconSizes.md) / 2 },
  row: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  rows: { gap: 2 },
  rowBracket: { marginLeft: ROW_TITLE_WIDTH },
  rowTitle: { width: ROW_TITLE_WIDTH, flexShrink: 0 },
  rowBlock: { height: ROW_HEIGHT },
  addedGap: {
    flex: 1,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: BLOCK_INSET,
    borderRadius: BLOCK_RADIUS,
    backgroundColor: colors.errorTint,
  },
});
