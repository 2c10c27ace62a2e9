import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { surfaceStyles } from '../../components/Card';
import { PressableControl } from '../../components/PressableControl';
import { TILE_GAP } from '../../components/phrase/TileFace';
import { MAX_TILE_COUNT } from '../../constants/limits';
import { colors, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSyllables } from '../../lib/labels';
import { hasRoomForTiles } from '../../lib/phrase/phrase';
import { getTileColor } from '../../lib/phrase/tileColor';
import { createJatiTile, createRestTile, getTileSteps } from '../../lib/phrase/tiles';
import { selectDraft, tilesInserted } from '../../store/explorerSlice';

const JATI_ROWS = [
  [3, 4, 5, 6],
  [7, 8, 9],
];
const REST_UNITS = [1, 2, 3, 4];
/** Syllables on the first line of each jati, so that the lines break between its words. */
const FIRST_LINE_LENGTHS = { 3: 3, 4: 2, 5: 2, 6: 4, 7: 3, 8: 4, 9: 4 };
const MAX_TEXT_SCALE = 1.3;
const MAX_ONE_LINE_TEXT_SCALE = 1.15;

const JatiLabel = memo(function JatiLabel({ units }) {
  const t = useTranslator();
  const tile = createJatiTile(units);
  const steps = getTileSteps(tile);
  const lines = [steps.slice(0, FIRST_LINE_LENGTHS[units]), steps.slice(FIRST_LINE_LENGTHS[units])];
  const text = lines.map((line) => formatSyllables(t, line)).join('\n');
  return (
    <>
      <AppText variant="subtitle" color={getTileColor(tile)} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {units}
      </AppText>
      <AppText variant="diagram" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.text}>
        {text.trim()}
      </AppText>
    </>
  );
});

function JatiButton({ units, onAppend, isDisabled }) {
  const t = useTranslator();
  return (
    <PressableControl
      label={t('explorer.palette.addJati', { units })}
      isDisabled={isDisabled}
      onPress={() => onAppend(createJatiTile(units))}
      style={[surfaceStyles.control, styles.button]}
    >
      <JatiLabel units={units} />
    </PressableControl>
  );
}

function TextButton({ title, label = title, color, style, ...controlProps }) {
  return (
    <PressableControl
      label={label}
      style={[surfaceStyles.control, styles.button, styles.textButton, style]}
      {...controlProps}
    >
      <AppText
        variant="diagram"
        weight="bold"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_ONE_LINE_TEXT_SCALE}
        style={styles.text}
      >
        {title}
      </AppText>
    </PressableControl>
  );
}

/** Covers a row of disabled buttons, so that the palette keeps its height. */
function FullNotice() {
  const t = useTranslator();
  return (
    <View style={[surfaceStyles.control, styles.notice]}>
      <AppText
        variant="control"
        color={colors.actionFill}
        align="center"
        maxFontSizeMultiplier={MAX_ONE_LINE_TEXT_SCALE}
      >
        {t('explorer.palette.full', { max: MAX_TILE_COUNT })}
      </AppText>
    </View>
  );
}

/** The jatis and rests that a tap appends to the phrase, and the way to the tihai finder. */
export const Palette = memo(function Palette({ onOpenSheet }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const isFull = useSelector((state) => !hasRoomForTiles(selectDraft(state), 1));
  const appendTile = (tile) => dispatch(tilesInserted({ tiles: [tile] }));

  return (
    <View style={styles.palette}>
      {JATI_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((units) => (
            <JatiButton key={units} units={units} isDisabled={isFull} onAppend={appendTile} />
          ))}
          {isFull && rowIndex === 0 && <FullNotice />}
        </View>
      ))}
      <View style={styles.row}>
        {REST_UNITS.map((units) => (
          <TextButton
            key={units}
            title={t('explorer.palette.rest', { units })}
            label={t('explorer.palette.addRest', { units })}
            color={colors.bodyText}
            isDisabled={isFull}
            onPress={() => appendTile(createRestTile(units))}
            style={styles.restButton}
          />
        ))}
        <TextButton
          title={t('explorer.palette.tihai')}
          color={colors.actionFill}
          isDisabled={isFull}
          onPress={() => onOpenSheet('tihai')}
          style={styles.tihaiButton}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  palette: { gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  textButton: { paddingHorizontal: 5 },
  text: { flexShrink: 1 },
  restButton: {
    borderStyle: 'dashed',
    borderColor: colors.inactiveFill,
    backgroundColor: colors.transparent,
  },
  tihaiButton: {
    flexShrink: 0,
    borderColor: colors.actionTint,
    backgroundColor: colors.actionTint,
  },
});
