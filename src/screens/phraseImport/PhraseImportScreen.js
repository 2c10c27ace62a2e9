import { useEffect, useMemo, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, TextInput, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { surfaceStyles } from '../../components/Card';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { colors, MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useTextStyle } from '../../hooks/useTextStyle';
import { useTranslator } from '../../hooks/useTranslator';
import { formatSyllables } from '../../lib/labels';
import { parsePhraseText } from '../../lib/phrase/text/phraseText';
import { formatTiles } from '../../lib/phrase/text/tileNotation';
import { importTextChanged, selectDraft } from '../../store/explorerSlice';
import { openPhrase } from '../../store/explorerThunks';
import { toastShown } from '../../store/toastsSlice';
import { ImportPreview } from './ImportPreview';
import { NotationGuide } from './NotationGuide';

// A half-typed syllable is not reported as a fault while the typing goes on.
const PREVIEW_DELAY_MS = 500;

function formatExampleText(t) {
  const karvai = formatSyllables(t, ['tam', null, null]);
  const jati = formatSyllables(t, ['ta', 'ka', 'di', 'mi']);
  return `5 | ${karvai} | ${jati} | (2)`;
}

export function PhraseImportScreen() {
  const t = useTranslator();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const draft = useSelector(selectDraft);
  const text = useSelector((state) => state.explorer.importText);
  const fontStyle = useTextStyle('body', { text });
  const [previewText, setPreviewText] = useState(text);
  const preview = useMemo(
    () => (previewText.trim() === '' ? null : parsePhraseText(previewText, draft)),
    [previewText, draft],
  );
  const changeText = (newText) => dispatch(importTextChanged(newText));

  useEffect(() => {
    const timeoutId = setTimeout(() => setPreviewText(text), PREVIEW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  const importText = () => {
    const { phrase, name, error } = parsePhraseText(text, draft);
    Keyboard.dismiss();
    if (error) {
      setPreviewText(text);
      return;
    }
    dispatch(openPhrase({ phrase, name }));
    changeText('');
    openScreen('Explorer');
  };

  const eraseText = () => {
    changeText('');
    const undoAction = importTextChanged(text);
    dispatch(toastShown({ message: t('explorer.toasts.textErased'), undoAction }));
  };

  const fieldAction = text
    ? { title: t('explorer.import.erase'), onPress: eraseText }
    : {
        title: t('explorer.import.useCurrent'),
        onPress: () => changeText(formatTiles(draft.items)),
      };
  const header = (
    <StackHeader title={t('explorer.import.title')}>
      <Button
        isCompact
        variant="primary"
        title={t('explorer.import.action')}
        isDisabled={text.trim() === ''}
        onPress={importText}
      />
    </StackHeader>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen header={header}>
        <ScreenScrollView>
          <View>
            <View style={styles.fieldHeading}>
              <AppText aria-hidden variant="label" color={colors.captionText}>
                {t('explorer.import.field')}
              </AppText>
              {(text !== '' || draft.items.length > 0) && (
                <Button isCompact variant="text" {...fieldAction} style={styles.fieldAction} />
              )}
            </View>
            {/* No maxLength: it would cut a long paste short without a message. */}
            <TextInput
              multiline
              autoFocus
              aria-label={t('explorer.import.field')}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
              smartInsertDelete={false}
              keyboardAppearance="dark"
              cursorColor={colors.actionFill}
              selectionColor={colors.textSelection}
              allowFontScaling={false}
              placeholder={formatExampleText(t)}
              placeholderTextColor={colors.captionText}
              value={text}
              onChangeText={changeText}
              style={[
                surfaceStyles.control,
                fontStyle,
                styles.input,
                preview?.error && styles.invalidInput,
              ]}
            />
          </View>
          {preview && <ImportPreview {...preview} />}
          <NotationGuide />
        </ScreenScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  fieldHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TARGET_SIZE,
  },
  fieldAction: { justifyContent: 'flex-end', paddingHorizontal: 0 },
  input: {
    height: 120,
    padding: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.actionFill,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.titleText,
    verticalAlign: 'top',
  },
  invalidInput: { borderColor: colors.errorText },
});
