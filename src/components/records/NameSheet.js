import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { resolveRecordName } from '../../lib/namedRecords';
import { findNameError, normalizeName } from '../../lib/names';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { NameField } from './NameField';

// The text is state of this component because a portal delivers props one render late, which
// moves the cursor of a controlled input.
function NameForm({ initialName, draftsRef, library, recordId, onSubmit, children }) {
  const t = useTranslator();
  const currentRecords = useSelector(library.selectRecords);
  // A snapshot, so that the record just saved is not reported as a duplicate while the sheet closes.
  const [records] = useState(currentRecords);
  const [text, setText] = useState(() => draftsRef.current.get(initialName) ?? initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const name = normalizeName(text);
  const nameError = findNameError(text);
  const uniqueName = resolveRecordName(records, { id: recordId, name });
  const errorText = nameError && t(`storage.names.${nameError}`, { maxLength: MAX_NAME_LENGTH });

  const changeText = (newText) => {
    draftsRef.current.set(initialName, newText);
    setText(newText);
  };
  const submitName = () => {
    setHasSubmitted(true);
    if (errorText) AccessibilityInfo.announceForAccessibility(errorText);
    else onSubmit(name);
  };

  return (
    <>
      <NameField
        text={text}
        errorText={nameError === 'blank' && !hasSubmitted ? null : errorText}
        hintText={uniqueName === name ? null : t('storage.names.duplicate', { name: uniqueName })}
        onChangeText={changeText}
        onSubmit={submitName}
      />
      {children}
      <Button
        variant="primary"
        title={t('common.save')}
        onPress={submitName}
        style={styles.button}
      />
    </>
  );
}

/**
 * Asks for the name of a record of `library`; `recordId` is omitted for a new one. A valid name goes
 * to `onSubmit`, then the sheet closes. Text typed before a dismissal is there when it reopens.
 */
export function NameSheet({ isVisible, title, onSubmit, onClose, ...formProps }) {
  /** Unsubmitted text by `initialName`. */
  const draftsRef = useRef(new Map());
  // One submission per opening: the keyboard's return key stays active while the sheet closes.
  const canSubmitRef = useRef(isVisible);

  useEffect(() => {
    canSubmitRef.current = isVisible;
  }, [isVisible]);

  const submitName = (name) => {
    if (!canSubmitRef.current) return;
    canSubmitRef.current = false;
    draftsRef.current.clear();
    onSubmit(name);
    onClose();
  };

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <NameForm draftsRef={draftsRef} onSubmit={submitName} {...formProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
