import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { MenuRow } from '../../../components/MenuRow';
import { Notice } from '../../../components/Notice';
import { PressableControl } from '../../../components/PressableControl';
import { RowGroup } from '../../../components/RowGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StepperRow } from '../../../components/StepperRow';
import { MAX_PHRASE_TEXT_SCALE, TileFace } from '../../../components/phrase/TileFace';
import { MAX_TILE_UNITS } from '../../../constants/limits';
import { colors, radii, spacing } from '../../../constants/theme';
import { useTranslator } from '../../../hooks/useTranslator';
import { formatNadaiName } from '../../../lib/labels';
import { hasRoomForTiles } from '../../../lib/phrase/phrase';
import {
  findTileForm,
  getTileSteps,
  listTileForms,
  resizeTile,
  setTileNadai,
} from '../../../lib/phrase/tiles';
import { listTileWaits } from '../../../lib/phrase/timing';
import { tilesInserted } from '../../../store/explorerSlice';
import { deleteTile, shiftTile } from '../../../store/explorerThunks';

/** The caption tells the arrow apart from one that selects the neighbouring tile. */
function MoveButton({ icon, ...controlProps }) {
  const t = useTranslator();
  return (
    <PressableControl style={styles.moveButton} {...controlProps}>
      <Icon name={icon} />
      <AppText
        variant="diagram"
        weight="bold"
        color={colors.bodyText}
        maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}
      >
        {t('explorer.tile.move')}
      </AppText>
    </PressableControl>
  );
}

/** The options of the tile at `index` of `phrase`. `onChange` receives the changed tile. */
export function TileOptions({ phrase, index, onChange, onOpenSheet, onDone }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const tile = phrase.items[index];
  const waitPulses = listTileWaits(phrase)[index];
  const forms = listTileForms(tile.units);

  const changeForm = (formId) => {
    const { createTile } = forms.find((form) => form.id === formId);
    onChange(setTileNadai(createTile(tile.units), tile.nadai));
  };
  const dispatchAndClose = (action) => {
    onDone();
    dispatch(action);
  };

  return (
    <>
      <View style={styles.preview}>
        <MoveButton
          icon="arrow-back"
          label={t('explorer.tile.moveEarlier')}
          isDisabled={index === 0}
          onPress={() => dispatch(shiftTile(tile.key, -1))}
        />
        <View style={styles.face}>
          <TileFace tile={tile} />
        </View>
        <MoveButton
          icon="arrow-forward"
          label={t('explorer.tile.moveLater')}
          isDisabled={index === phrase.items.length - 1}
          onPress={() => dispatch(shiftTile(tile.key, 1))}
        />
      </View>
      {waitPulses > 0 && (
        <Notice
          variant="warning"
          title={t('explorer.tile.waitTitle', { count: waitPulses })}
          detail={t('explorer.tile.waitDetail')}
        />
      )}
      <SegmentedControl
        label={t('explorer.tile.form')}
        options={forms.map(({ id }) => ({ value: id, title: t(`explorer.tile.forms.${id}`) }))}
        value={findTileForm(getTileSteps(tile))?.id}
        onChange={changeForm}
      />
      <StepperRow
        title={t('explorer.tile.length')}
        value={tile.units}
        valueText={t('explorer.unitCount', { count: tile.units })}
        min={1}
        max={MAX_TILE_UNITS}
        onChange={(units) => onChange(resizeTile(tile, units))}
      />
      <RowGroup>
        <MenuRow
          hasChevron
          title={t('explorer.tile.ownSyllables')}
          onPress={() => onOpenSheet('tileSteps')}
        />
        <MenuRow
          hasChevron
          title={t('explorer.tile.nadai')}
          value={tile.nadai ? formatNadaiName(t, tile.nadai) : t('explorer.tile.sameNadai')}
          onPress={() => onOpenSheet('tileNadai')}
        />
      </RowGroup>
      <View style={styles.actions}>
        <Button
          icon="copy-outline"
          title={t('explorer.tile.duplicate')}
          isDisabled={!hasRoomForTiles(phrase, 1)}
          onPress={() => dispatchAndClose(tilesInserted({ tiles: [tile], index: index + 1 }))}
          style={styles.action}
        />
        <Button
          variant="secondaryDestructive"
          icon="trash-outline"
          title={t('explorer.tile.delete')}
          onPress={() => dispatchAndClose(deleteTile(tile.key))}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.screenBackground,
  },
  moveButton: {
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  face: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '48%' },
});
