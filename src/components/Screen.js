import { useRoute } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_ROUTE_NAMES } from '../constants/routes';
import { colors, MIN_TARGET_SIZE, spacing } from '../constants/theme';
import { useRemotePlaybackRoute } from '../hooks/useRemotePlaybackRoute';
import { PlaybackIndicator } from './PlaybackIndicator';

/** Returns the `contentContainerStyle` of a screen's list, with room for the playback indicator. */
export function useScreenContentStyle() {
  const hasIndicator = useRemotePlaybackRoute() !== null;
  return [styles.content, hasIndicator && styles.contentAboveIndicator];
}

export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }) {
  const contentStyle = useScreenContentStyle();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/** The frame of every screen: the safe area, a pinned `header` and `footer`, and the playback indicator. */
export function Screen({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  const remotePlaybackRoute = useRemotePlaybackRoute();
  const hasTabBar = TAB_ROUTE_NAMES.includes(useRoute().name);
  const safeAreaStyle = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {header}
      <View style={styles.body}>
        {children}
        {remotePlaybackRoute && <PlaybackIndicator routeName={remotePlaybackRoute} />}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  contentAboveIndicator: { paddingBottom: MIN_TARGET_SIZE + 2 * spacing.md },
});
