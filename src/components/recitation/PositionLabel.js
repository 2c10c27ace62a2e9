import { colors } from '../../constants/theme';
import { useBeatIndex } from '../../hooks/useBeatIndex';
import { useTranslator } from '../../hooks/useTranslator';
import { listIntegers } from '../../lib/numbers';
import { AppText } from '../AppText';
import { IndexedStack } from '../IndexedStack';

const LABEL_HEIGHT = 18;

/** "Cycle 1 · Beat 3", following the playhead. A negative `cycleIndex` is the count-in. */
export function PositionLabel({ cycleIndex, beatCount, playhead }) {
  const t = useTranslator();
  const beatIndex = useBeatIndex(playhead);
  const textKey = cycleIndex < 0 ? 'playback.countInPosition' : 'playback.position';
  return (
    <IndexedStack testID="current-position" index={beatIndex} height={LABEL_HEIGHT}>
      {listIntegers(1, beatCount + 1).map((beatNumber) => (
        <AppText
          key={beatNumber}
          variant="label"
          color={colors.captionText}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          isTabular
        >
          {t(textKey, { cycleNumber: cycleIndex + 1, beatNumber })}
        </AppText>
      ))}
    </IndexedStack>
  );
}
