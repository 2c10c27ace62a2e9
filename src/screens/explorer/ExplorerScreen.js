import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TransportBar } from '../../components/transport/TransportBar';
import { draftTempoChanged, selectDraft, selectIsDraftEmpty } from '../../store/explorerSlice';
import { ExplorerHeader } from './ExplorerHeader';
import { Palette } from './Palette';
import { PhraseCard } from './PhraseCard';
import { FixSheet } from './sheets/FixSheet';
import { MenuSheet } from './sheets/MenuSheet';
import { PlacementSheet } from './sheets/PlacementSheet';
import { SaveSheets } from './sheets/SaveSheets';
import { SetupSheets } from './sheets/SetupSheets';
import { TihaiSheet } from './sheets/TihaiSheet';
import { TileSheets } from './sheets/TileSheets';

function ExplorerTransport() {
  const dispatch = useDispatch();
  const tempoBpm = useSelector((state) => selectDraft(state).tempoBpm);
  const isEmpty = useSelector(selectIsDraftEmpty);
  return (
    <TransportBar
      source="explorer"
      tempoBpm={tempoBpm}
      isPlayDisabled={isEmpty}
      onTempoChange={(value) => dispatch(draftTempoChanged(value))}
    />
  );
}

export function ExplorerScreen() {
  const [sheetName, setSheetName] = useState(null);
  const [selectedTileKey, setSelectedTileKey] = useState(null);
  const openTileSheet = useCallback((key) => {
    setSelectedTileKey(key);
    setSheetName('tile');
  }, []);
  const sheetProps = { sheetName, onOpenSheet: setSheetName, onClose: () => setSheetName(null) };

  return (
    <Screen header={<ExplorerHeader onOpenSheet={setSheetName} />} footer={<ExplorerTransport />}>
      <ScreenScrollView testID="explorer-content">
        <PhraseCard onOpenSheet={setSheetName} onTilePress={openTileSheet} />
        <Palette onOpenSheet={setSheetName} />
      </ScreenScrollView>
      <SetupSheets {...sheetProps} />
      <TileSheets {...sheetProps} tileKey={selectedTileKey} />
      <PlacementSheet {...sheetProps} />
      <FixSheet {...sheetProps} />
      <TihaiSheet {...sheetProps} />
      <MenuSheet {...sheetProps} />
      <SaveSheets {...sheetProps} />
    </Screen>
  );
}
