import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SummaryText } from '../../components/SummaryText';
import { NameSheet } from '../../components/records/NameSheet';
import { colors } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useTranslator } from '../../hooks/useTranslator';
import { formatPresetSummary, suggestPresetName } from '../../lib/setupLabels';
import { selectPracticeConfig } from '../../store/practiceSlice';
import { presetLibrary, savePreset } from '../../store/presetsSlice';

// A narrower header has room for only one button with text.
const MIN_WIDE_HEADER_WIDTH = 350;

function SavePresetSheet({ isVisible, onClose }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const config = useSelector(selectPracticeConfig);
  const trainer = useSelector((state) => state.trainer);
  return (
    <NameSheet
      title={t('presets.saveTitle')}
      isVisible={isVisible}
      initialName={suggestPresetName(t, config)}
      library={presetLibrary}
      onSubmit={(name) => dispatch(savePreset(randomUUID(), name))}
      onClose={onClose}
    >
      <SummaryText variant="secondary" color={colors.captionText}>
        {formatPresetSummary(t, { config, trainer })}
      </SummaryText>
    </NameSheet>
  );
}

/** The "Save preset" and "Presets" buttons of Practice's header. */
export function PresetActions() {
  const t = useTranslator();
  const openScreen = useOpenScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWide = useWindowDimensions().width / useFontScale() >= MIN_WIDE_HEADER_WIDTH;
  const openPresets = () => openScreen('Presets');
  return (
    <>
      <Button
        isCompact
        variant="accent"
        title={t('presets.save')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isWide ? (
        <Button isCompact title={t('presets.title')} onPress={openPresets} />
      ) : (
        <IconButton icon="bookmarks-outline" label={t('presets.title')} onPress={openPresets} />
      )}
      <SavePresetSheet isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
