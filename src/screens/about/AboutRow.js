import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, spacing } from '../../constants/theme';
import { useTextStyle } from '../../hooks/useTextStyle';

/** A titled paragraph beside an icon, with `children` under it. */
export function AboutRow({ icon, iconColor, title, detail, children }) {
  const { lineHeight } = useTextStyle('value');
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} style={{ lineHeight }} />
      <View style={styles.text}>
        <AppText variant="value">{title}</AppText>
        <AppText variant="secondary" color={colors.bodyText}>
          {detail}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  text: { flex: 1, gap: 2 },
});
