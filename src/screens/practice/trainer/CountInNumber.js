import { AppText } from '../../../components/AppText';
import { IndexedStack } from '../../../components/IndexedStack';
import { RECITATION_HEIGHT } from '../../../components/recitation/Recitation';
import { colors } from '../../../constants/theme';
import { useBeatIndex } from '../../../hooks/useBeatIndex';
import { listIntegers } from '../../../lib/numbers';

/** The number of the audible beat, shown in place of the recitation during the count-in. */
export function CountInNumber({ beatCount, playhead }) {
  const beatIndex = useBeatIndex(playhead);
  return (
    <IndexedStack index={beatIndex} height={RECITATION_HEIGHT}>
      {listIntegers(1, beatCount + 1).map((beatNumber) => (
        <AppText key={beatNumber} variant="syllable" color={colors.bodyText}>
          {beatNumber}
        </AppText>
      ))}
    </IndexedStack>
  );
}
