import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useTranslator } from '../hooks/useTranslator';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/** Asks before a destructive action. Confirming calls `onConfirm`, then `onClose`. */
export function ConfirmationSheet({ message, confirmTitle, onConfirm, onClose, ...sheetProps }) {
  const t = useTranslator();
  const confirmAction = () => {
    onConfirm();
    onClose();
  };
  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <AppText color={colors.bodyText}>{message}</AppText>
      <View style={styles.buttons}>
        <Button title={t('common.cancel')} onPress={onClose} style={styles.button} />
        <Button
          variant="destructive"
          title={confirmTitle}
          onPress={confirmAction}
          style={styles.button}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.md },
  // Equal halves; a title that needs more stacks the buttons.
  button: { flexGrow: 1, flexShrink: 1, minWidth: '48%' },
});
