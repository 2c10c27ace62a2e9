import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PressableControl } from '../../components/PressableControl';
import { SummaryText } from '../../components/SummaryText';
import { MAX_PHRASE_TEXT_SCALE } from '../../components/phrase/TileFace';
import { colors, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { formatPhraseSetup } from '../../lib/phrase/phraseLabels';
import { selectDraftName } from '../../store/explorerSelectors';
import { selectDraft, selectIsDraftEmpty } from '../../store/explorerSlice';
import { clearDraft } from '../../store/explorerThunks';

function selectSetup(state) {
  const { talaId, kalai, nadai, speed } = selectDraft(state);
  return { talaId, kalai, nadai, speed };
}

/** The top of the phrase card: the name and setup, Clear, and the menu. */
export const PhraseHeading = memo(function PhraseHeading({ onOpenSheet }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const name = useSelector(selectDraftName);
  const summary = formatPhraseSetup(t, useSelector(selectSetup, shallowEqual));
  const isEmpty = useSelector(selectIsDraftEmpty);

  return (
    <>
      {name && (
        <AppText
          variant="secondary"
          color={colors.bodyText}
          maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
      )}
      <View style={styles.heading}>
        <PressableControl
          label={t('explorer.setup.label', { summary })}
          onPress={() => onOpenSheet('setup')}
          style={styles.setup}
        >
          {/* The chevron is inline, so that it follows the last word of a summary that wraps. */}
          <AppText variant="control" maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}>
            <SummaryText variant="control" maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}>
              {`${summary}\u00a0`}
            </SummaryText>
            <Icon name="chevron-down" size="sm" color={colors.actionFill} />
          </AppText>
        </PressableControl>
        <PressableControl
          label={t('explorer.clear')}
          isDisabled={isEmpty}
          onPress={() => dispatch(clearDraft())}
          style={styles.clearButton}
        >
          <AppText
            variant="control"
            color={colors.bodyText}
            maxFontSizeMultiplier={MAX_PHRASE_TEXT_SCALE}
          >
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
    </>
  );
});

const styles = StyleSheet.create({
  // Extends into the top padding of the heading's touch targets.
  name: { marginTop: 10, marginBottom: -3, marginHorizontal: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  setup: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 7,
  },
  clearButton: { alignItems: 'flex-end', justifyContent: 'center' },
});
