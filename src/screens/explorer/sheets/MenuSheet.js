import { useSelector } from 'react-redux';
import { BottomSheet } from '../../../components/BottomSheet';
import { MenuRow } from '../../../components/MenuRow';
import { RowGroup } from '../../../components/RowGroup';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useSharePhrase } from '../../../hooks/useSharePhrase';
import { useTranslator } from '../../../hooks/useTranslator';
import { selectDraftName } from '../../../store/explorerSelectors';
import { selectDraft } from '../../../store/explorerSlice';

function ShareRow({ onDone }) {
  const t = useTranslator();
  const sharePhrase = useSharePhrase();
  const draft = useSelector(selectDraft);
  const name = useSelector(selectDraftName);
  return (
    <MenuRow
      icon="share-outline"
      title={t('explorer.menu.share')}
      isDisabled={draft.items.length === 0}
      onPress={() => {
        onDone();
        sharePhrase(draft, name);
      }}
    />
  );
}

export function MenuSheet({ sheetName, onOpenSheet, onClose }) {
  const t = useTranslator();
  const openScreen = useOpenScreen();
  return (
    <BottomSheet
      title={t('explorer.menu.title')}
      isVisible={sheetName === 'menu'}
      onClose={onClose}
    >
      <RowGroup>
        <MenuRow
          hasChevron
          icon="flag-outline"
          title={t('explorer.placement.title')}
          onPress={() => onOpenSheet('placement')}
        />
        <MenuRow
          hasChevron
          icon="create-outline"
          title={t('explorer.import.title')}
          onPress={() => {
            onClose();
            openScreen('PhraseImport');
          }}
        />
        <ShareRow onDone={onClose} />
      </RowGroup>
    </BottomSheet>
  );
}
