import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';

/** A syllable centred on its pulse. It may overhang a narrow pulse, but never wraps. */
export function PulseSyllable({ text, color, isBold }) {
  return (
    <AppText
      variant="diagram"
      weight={isBold ? 'bold' : 'regular'}
      color={color}
      align="center"
      numberOfLines={1}
      style={styles.syllable}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  syllable: { minWidth: 40 },
});
