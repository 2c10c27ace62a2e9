import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_ROUTE_NAMES } from '../constants/routes';
import { colors, MIN_TARGET_SIZE, spacing } from '../constants/theme';
import { useRemotePlaybackRoute } from '../hooks/useRemotePlaybackRoute';
import { PlaybackIndicator } from './PlaybackIndicator';
import { StorageNotice } from './StorageNotice';
import { useToastArea } from './toasts/ToastHost';

// From the bottom of the body to the top of the playback indicator.
const INDICATOR_EXTENT = MIN_TARGET_SIZE + spacing.md;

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

/** The area between header and footer. Toasts stay at its bottom, above the playback indicator. */
function ScreenBody({ isFocused, children }) {
  const remotePlaybackRoute = useRemotePlaybackRoute();
  const [bottomY, setBottomY] = useState(0);
  const toastAreaHeight = bottomY - (remotePlaybackRoute ? INDICATOR_EXTENT : 0);
  useToastArea(isFocused && bottomY > 0 ? toastAreaHeight : null);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setBottomY(layout.y + layout.height)}
      style={styles.body}
    >
      {children}
      {remotePlaybackRoute && <PlaybackIndicator routeName={remotePlaybackRoute} />}
    </View>
  );
}

/**
 * The frame of every screen: the safe area, a pinned `header` and `footer`, and storage problems. A
 * stack screen starts to slide in with its header alone, and mounts the rest a frame later.
 */
export function Screen({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = TAB_ROUTE_NAMES.includes(useRoute().name);
  const [isContentMounted, setIsContentMounted] = useState(hasTabBar);

  // Not a deferred render, which every other update would interrupt and restart.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsContentMounted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  const safeAreaStyle = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {header}
      {isFocused && <StorageNotice />}
      {isContentMounted && (
        <>
          <ScreenBody isFocused={isFocused}>{children}</ScreenBody>
          {footer}
        </>
      )}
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
  contentAboveIndicator: { paddingBottom: INDICATOR_EXTENT + spacing.md },
});
