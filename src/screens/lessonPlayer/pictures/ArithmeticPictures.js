import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { applyOpacity, colors, radii, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { calculateFacts } from '../../../lib/lessons/facts';
import { sumNumbers } from '../../../lib/numbers';
import { LANE_HEIGHT, ROLE_COLORS } from '../lanes/laneStyles';
import { Figure, FigureBracket, FigureCaption } from './Figure';

function Term({ value, caption, isResult = false }) {
  return (
    <View style={[styles.term, isResult && styles.result]}>
      <AppText variant="title" color={isResult ? colors.phraseHighlight : colors.titleText}>
        {value}
      </AppText>
      <FigureCaption color={isResult ? colors.phraseHighlight : colors.bodyText}>
        {caption}
      </FigureCaption>
    </View>
  );
}

function Operator({ symbol }) {
  return (
    <AppText
      variant="heading"
      color={colors.bodyText}
      maxFontSizeMultiplier={1}
      style={styles.operator}
    >
      {symbol}
    </AppText>
  );
}

/** Two `operands` joined by `operator`, and their `result`. Each is a key from calculateFacts. */
export function EquationPicture({ timeline, operands, operator, result }) {
  const t = useTranslator();
  const facts = calculateFacts(timeline);
  const terms = [...operands, result].map((name) => ({
    value: facts[name],
    caption: t(`lessons.facts.${name}`),
  }));
  const labels = terms.map(({ value, caption }) => `${value} ${caption}`);
  return (
    <Figure label={`${labels[0]} ${operator} ${labels[1]} = ${labels[2]}`} style={styles.equation}>
      <Term {...terms[0]} />
      <Operator symbol={operator} />
      <Term {...terms[1]} />
      <Operator symbol="=" />
      <Term {...terms[2]} isResult />
    </Figure>
  );
}

function CadenceSection({ captionKey, blocks, groupRoles }) {
  const t = useTranslator();
  const pulseCount = sumNumbers(blocks.map((block) => block.syllables.length));
  return (
    <View style={{ flex: pulseCount }}>
      <View style={styles.row}>
        {blocks.map(({ groupIndex, syllables }) => {
          const color = ROLE_COLORS[groupRoles[groupIndex]];
          return (
            <View key={groupIndex} style={[styles.tile, { flex: syllables.length }]}>
              <View style={[styles.tileFill, { backgroundColor: applyOpacity(color, 0.15) }]} />
              <FigureCaption variant="control" color={color} maxFontSizeMultiplier={1}>
                {syllables.length}
              </FigureCaption>
            </View>
          );
        })}
      </View>
      <FigureBracket caption={t(captionKey, { pulseCount })} />
    </View>
  );
}

/** The parts of a cadence, to scale and with their lengths, up to the landing. */
export function CadencePicture({ timeline: { blocks, groupRoles } }) {
  const cadenceBlocks = blocks.slice(0, groupRoles.indexOf('landing'));
  const endingIndex = groupRoles.indexOf('statement');
  const label = cadenceBlocks.map((block) => block.syllables.length).join(' + ');
  return (
    <Figure label={label} style={styles.row}>
      {endingIndex > 0 && (
        <CadenceSection
          captionKey="lessons.pictures.opening"
          blocks={cadenceBlocks.slice(0, endingIndex)}
          groupRoles={groupRoles}
        />
      )}
      <CadenceSection
        captionKey="lessons.pictures.ending"
        blocks={cadenceBlocks.slice(endingIndex)}
        groupRoles={groupRoles}
      />
      <View style={styles.tile}>
        <Icon name="star" color={colors.actionFill} style={styles.star} />
      </View>
    </Figure>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  equation: { flexDirection: 'row', gap: spacing.xs },
  term: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: 6,
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  result: { backgroundColor: colors.phraseTint },
  operator: { alignSelf: 'center' },
  // The minimum width leaves room for the number of a one-pulse gap.
  tile: { minWidth: 12, height: LANE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  tileFill: { position: 'absolute', inset: 0, marginHorizontal: 0.5, borderRadius: radii.mark },
  star: { marginLeft: 2 },
});
