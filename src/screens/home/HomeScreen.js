import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { colors, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { HomeTiles } from './HomeTiles';
import { ResumeCard } from './ResumeCard';

function HomeHeader() {
  const t = useTranslator();
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading">
        {t('common.appName')}
      </AppText>
      <AppText variant="secondary" color={colors.bodyText} maxFontSizeMultiplier={1.3}>
        {t('home.tagline')}
      </AppText>
    </View>
  );
}

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ResumeCard />
        <HomeTiles />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The top padding puts the title where TabHeader has it on the other tabs.
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  content: { gap: spacing.md },
});
