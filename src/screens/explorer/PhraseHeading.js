import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PressableControl } from '../../components/PressableControl';
import { colors, spacing } from '../../constants/theme';
import { formatPhraseSetup } from '../../lib/phrase/phraseLabels';
import { selectDraftName } from '../../store/explorerSelectors';
import { selectDraft, selectIsDraftEmpty } from '../../store/explorerSlice';
import { clearDraft } from '../../store/explorerThunks';

const MAX_TEXT_SCALE = 1.5;

function selectSetup(state) {
  const { talaId, kalai, nadai, speed } = selectDraft(state);
  return { talaId, kalai, nadai, speed };
}

/** The top of the phrase card: the name and setup, Clear, and the menu. */
export const PhraseHeading = memo(function PhraseHeading({ onOpenSheet }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const name = useSelector(selectDraftName);
  const summary = formatPhraseSetup(t, useSelector(selectSetup, shallowEqual));
  const isEmpty = useSelector(selectIsDraftEmpty);

  return (
    <View style={styles.heading}>
      <PressableControl
        label={t('explorer.setup.label', { summary })}
        accessibilityHint={name ?? undefined}
        onPress={() => onOpenSheet('setup')}
        style={styles.setup}
      >
        {name && (
          <AppText
            variant="secondary"
            color={colors.bodyText}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {name}
          </AppText>
        )}
        <View style={styles.summary}>
          <AppText variant="control" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.text}>
            {summary}
          </AppText>
          <Icon name="chevron-down" size="sm" color={colors.actionFill} />
        </View>
      </PressableControl>
      <PressableControl
        label={t('explorer.clear')}
        isDisabled={isEmpty}
        onPress={() => dispatch(clearDraft())}
        style={styles.clearButton}
      >
        <AppText variant="control" color={colors.bodyText} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t('explorer.clear')}
        </AppText>
      </PressableControl>
      <IconButton
        isPlain
        icon="ellipsis-horizontal"
        color={colors.bodyText}
        label={t('explorer.menu.title')}
        onPress={() => onOpenSheet('menu')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  setup: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 7,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  clearButton: { alignItems: 'flex-end', justifyContent: 'center' },
});
