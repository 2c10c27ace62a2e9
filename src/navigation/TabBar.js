import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { PressableControl } from '../components/PressableControl';
import { colors } from '../constants/theme';
import { useTranslator } from '../hooks/useTranslator';
import { useTabPreloading } from './useTabPreloading';

const TAB_ICONS = { Home: 'home', Practice: 'hand-right', Explorer: 'grid', Settings: 'options' };
// iOS has no trait for the tab role, and would read a tab as plain text.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

const Tab = memo(function Tab({ routeName, isSelected, navigation }) {
  const t = useTranslator();
  const color = isSelected ? colors.actionFill : colors.bodyText;
  const title = t(`common.tabs.${routeName}`);
  return (
    <PressableControl
      role={TAB_ROLE}
      label={title}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(routeName)}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? TAB_ICONS[routeName] : `${TAB_ICONS[routeName]}-outline`}
        size="lg"
        color={color}
      />
      <AppText
        variant="diagram"
        weight="bold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </AppText>
    </PressableControl>
  );
});

export function TabBar({ state, navigation, insets }) {
  useTabPreloading(navigation);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => (
        <Tab
          key={name}
          routeName={name}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outlineColor,
    backgroundColor: colors.controlBackground,
  },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', paddingTop: 3 },
});
