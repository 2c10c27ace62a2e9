import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet } from '../../../components/BottomSheet';
import { NadaiOptions } from '../../../components/pickers/NadaiOptions';
import { OptionRow } from '../../../components/pickers/OptionRow';
import { useTranslator } from '../../../hooks/useTranslator';
import { getTileSteps, setTileNadai, setTileSteps } from '../../../lib/phrase/tiles';
import { selectDraftRhythm } from '../../../store/explorerSelectors';
import { selectTileIndex, tileChanged } from '../../../store/explorerSlice';
import { StepEditor } from './StepEditor';
import { TileOptions } from './TileOptions';

/** The `tile` sheet of the tile `tileKey`, and its `tileSteps` and `tileNadai` editors. */
export function TileSheets({ tileKey, sheetName, onOpenSheet, onClose }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const phrase = useSelector(selectDraftRhythm);
  const index = useSelector((state) => selectTileIndex(state, tileKey));
  const tile = phrase.items[index];
  if (!tile) return null;

  const returnToTile = () => onOpenSheet('tile');
  const changeTile = (changedTile) => dispatch(tileChanged({ key: tileKey, tile: changedTile }));
  const changeNadai = (nadai) => {
    changeTile(setTileNadai(tile, nadai));
    returnToTile();
  };

  return (
    <>
      <BottomSheet
        title={t('explorer.tile.title', { tileNumber: index + 1 })}
        isVisible={sheetName === 'tile'}
        onClose={onClose}
      >
        <TileOptions
          phrase={phrase}
          index={index}
          onChange={changeTile}
          onOpenSheet={onOpenSheet}
          onDone={onClose}
        />
      </BottomSheet>
      <BottomSheet
        title={t('explorer.tile.ownSyllables')}
        isVisible={sheetName === 'tileSteps'}
        onClose={returnToTile}
      >
        <StepEditor
          steps={getTileSteps(tile)}
          onChange={(steps) => changeTile(setTileSteps(tile, steps))}
          onDone={onClose}
        />
      </BottomSheet>
      <BottomSheet
        title={t('explorer.tile.nadai')}
        isVisible={sheetName === 'tileNadai'}
        onClose={returnToTile}
      >
        <OptionRow
          title={t('explorer.tile.sameNadai')}
          isSelected={!tile.nadai}
          onPress={() => changeNadai(undefined)}
        />
        <NadaiOptions nadai={tile.nadai} onChange={changeNadai} />
      </BottomSheet>
    </>
  );
}
