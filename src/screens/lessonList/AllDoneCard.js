import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { applyOpacity, colors, spacing } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useTranslator } from '../../hooks/useTranslator';

export function AllDoneCard() {
  const t = useTranslator();
  const openScreen = useOpenScreen();
  return (
    <Card style={styles.card}>
      <Icon name="trophy" size="xl" color={colors.successText} />
      <AppText variant="subtitle" role="heading" align="center">
        {t('lessons.allDone.title')}
      </AppText>
      <AppText color={colors.bodyText} align="center">
        {t('lessons.allDone.detail')}
      </AppText>
      <Button
        variant="primary"
        title={t('lessons.allDone.action')}
        onPress={() => openScreen('Explorer')}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderColor: applyOpacity(colors.successText, 0.35),
    backgroundColor: colors.successTint,
  },
  action: { alignSelf: 'stretch', marginTop: spacing.sm },
});
