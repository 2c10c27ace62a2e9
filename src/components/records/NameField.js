import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { colors, radii, spacing } from '../../constants/theme';
import { useTextStyle } from '../../hooks/useTextStyle';
import { useTranslator } from '../../hooks/useTranslator';
import { countNameLength } from '../../lib/names';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/**
 * A focused name input with its length, and an `errorText` or else a `hintText` under it. It sets no
 * `maxLength`, which counts UTF-16 units and would cut Tamil names short or split an emoji.
 */
export function NameField({ text, errorText, hintText, onChangeText, onSubmit }) {
  const t = useTranslator();
  const { fontFamily, fontSize } = useTextStyle('body', { text });
  const inputRef = useRef(null);
  const messageColor = errorText ? colors.errorText : colors.bodyText;
  const messageText = errorText ?? hintText;

  const clearText = () => {
    onChangeText('');
    inputRef.current.focus();
  };

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.heading}>
        <AppText variant="label" color={colors.captionText}>
          {t('storage.names.label')}
        </AppText>
        <AppText variant="secondary" color={messageColor} isTabular>
          {t('storage.names.length', { length: countNameLength(text), maxLength: MAX_NAME_LENGTH })}
        </AppText>
      </View>
      <View style={[styles.box, errorText && styles.invalidBox]}>
        <TextInput
          ref={inputRef}
          autoFocus
          selectTextOnFocus
          aria-label={t('storage.names.label')}
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          keyboardAppearance="dark"
          allowFontScaling={false}
          cursorColor={colors.actionFill}
          selectionColor={colors.textSelection}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          style={[styles.input, { fontFamily, fontSize }]}
        />
        {text !== '' && (
          <IconButton
            isPlain
            icon="close-circle"
            color={colors.captionText}
            label={t('storage.names.clear')}
            onPress={clearText}
          />
        )}
      </View>
      {messageText && (
        <AppText variant="secondary" color={messageColor}>
          {messageText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.actionFill,
    backgroundColor: colors.screenBackground,
  },
  invalidBox: { borderColor: colors.errorText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    color: colors.titleText,
    // The box draws the outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
