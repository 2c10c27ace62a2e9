import { Fragment, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { surfaceStyles } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { SectionLabel } from '../../../components/SectionLabel';
import { CycleStrip } from '../../../components/phrase/CycleStrip';
import { MAX_PHRASE_TEXT_SCALE } from '../../../components/phrase/TileFace';
import { PlaybackNotice } from '../../../components/transport/PlaybackNotice';
import { MAX_TILE_COUNT } from '../../../constants/limits';
import { colors, spacing } from '../../../constants/theme';
import { usePlayback } from '../../../hooks/usePlayback';
import { usePlayhead } from '../../../hooks/usePlayhead';
import { useTranslator } from '../../../hooks/useTranslator';
import { hasRoomForTiles } from '../../../lib/phrase/phrase';
import { formatTileText } from '../../../lib/phrase/phraseLabels';
import {
  createTihaiPreview,
  listTihaiDistances,
  listTihais,
  MAX_TIHAI_TILE_COUNT,
} from '../../../lib/phrase/tihais';
import { getTala } from '../../../lib/talas';
import { selectDraftRhythm } from '../../../store/explorerSelectors';
import { tihaiPreviewed, tilesInserted } from '../../../store/explorerSlice';

const SOURCE = 'tihaiPreview';

function TihaiRow({ phrase, tihai, cursorBeats, onAdd }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const { isActive, startPlayback, stopPlayback } = usePlayback(SOURCE);
  const isPlaying = useSelector((state) => isActive && state.explorer.previewedTihai === tihai);
  const preview = useMemo(() => createTihaiPreview(phrase, tihai), [phrase, tihai]);
  const counts = tihai.tiles.map((tile) => tile.units).join('+');

  const playTihai = () => {
    dispatch(tihaiPreviewed(tihai));
    startPlayback();
  };

  return (
    <View style={[surfaceStyles.control, styles.row]}>
      <View style={styles.heading}>
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          color={isPlaying ? colors.actionFill : colors.titleText}
          label={t(isPlaying ? 'explorer.tihai.stop' : 'explorer.tihai.hear', { counts })}
          onPress={isPlaying ? stopPlayback : playTihai}
        />
        <View style={styles.text}>
          <AppText variant="heading" maxFontSizeMultiplier={1.2}>
            {counts}
          </AppText>
          <AppText
            variant="secondary"
            color={colors.bodyText}
            maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}
          >
            {formatTileText(t, tihai.tiles[0])}
          </AppText>
        </View>
        <Button
          isCompact
          variant="accent"
          title={t('explorer.tihai.add')}
          label={t('explorer.tihai.addLabel', { counts })}
          isDisabled={!hasRoomForTiles(phrase, tihai.tiles.length)}
          onPress={() => onAdd(tihai)}
        />
      </View>
      <CycleStrip phrase={preview} cursorBeats={isPlaying ? cursorBeats : null} hasLabels={false} />
    </View>
  );
}

function TihaiList({ playhead, onAdd }) {
  const t = useTranslator();
  // A snapshot, so that the list does not change while the sheet closes on the longer phrase.
  const [phrase] = useState(useSelector(selectDraftRhythm));
  const sections = useMemo(
    () => listTihaiDistances(phrase).map((units) => ({ units, tihais: listTihais(units) })),
    [phrase],
  );
  const cycleBeats = getTala(phrase).beats;
  const cursorBeats = useDerivedValue(
    () => playhead.value && playhead.value.cycleIndex * cycleBeats + playhead.value.beatPosition,
  );

  if (sections.length === 0) {
    return (
      <Notice
        variant="warning"
        title={t('explorer.tihai.none')}
        detail={t('explorer.tihai.noneDetail')}
      />
    );
  }
  return (
    <>
      <AppText variant="secondary" color={colors.bodyText}>
        {t('explorer.tihai.introduction')}
      </AppText>
      <PlaybackNotice source={SOURCE} />
      {!hasRoomForTiles(phrase, MAX_TIHAI_TILE_COUNT) && (
        <Notice
          variant="warning"
          title={t('explorer.tihai.noRoom')}
          detail={t('explorer.tihai.noRoomDetail', { max: MAX_TILE_COUNT })}
        />
      )}
      {sections.map(({ units, tihais }) => (
        <Fragment key={units}>
          <SectionLabel title={t('explorer.tihai.distance', { count: units })} />
          {tihais.map((tihai) => (
            <TihaiRow
              key={tihai.gapUnits}
              phrase={phrase}
              tihai={tihai}
              cursorBeats={cursorBeats}
              onAdd={onAdd}
            />
          ))}
        </Fragment>
      ))}
    </>
  );
}

/** Lists the tihais that fill the distance to the landing, to hear or to append. */
export function TihaiSheet({ sheetName, onClose }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const playhead = usePlayhead(SOURCE);
  const { isActive, stopPlayback } = usePlayback(SOURCE);

  const closeSheet = () => {
    if (isActive) stopPlayback();
    onClose();
  };
  const appendTihai = ({ tiles }) => {
    closeSheet();
    dispatch(tilesInserted({ tiles }));
  };

  return (
    <BottomSheet
      title={t('explorer.tihai.title')}
      isVisible={sheetName === 'tihai'}
      onClose={closeSheet}
    >
      <TihaiList playhead={playhead} onAdd={appendTihai} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.md, backgroundColor: colors.screenBackground },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
