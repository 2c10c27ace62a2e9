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

export function TabBar({ state, navigation, insets }) {
  const t = useTranslator();
  useTabPreloading(navigation);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.actionFill : colors.bodyText;
        const title = t(`common.tabs.${name}`);
        return (
          <PressableControl
            key={name}
            role={TAB_ROLE}
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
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
      })}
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
