import { randomUUID } from 'expo-crypto';
import { useDispatch } from 'react-redux';
import { colors } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { BottomSheet } from '../BottomSheet';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { MenuRow } from '../MenuRow';
import { RowGroup } from '../RowGroup';
import { NameSheet } from './NameSheet';

/** The sheets that act on one `record`. `sheetName` is `menu`, `rename`, `delete` or null. */
export function RecordSheets({
  library,
  record,
  sheetName,
  onSheetChange,
  canDuplicate = false,
  extraActions = [],
}) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const closeSheet = () => onSheetChange(null);

  const duplicateAction = {
    icon: 'copy-outline',
    title: t('storage.records.duplicate'),
    onPress: ({ id }) => dispatch(library.duplicateRecord(id, randomUUID())),
  };
  const immediateActions = canDuplicate ? [duplicateAction, ...extraActions] : extraActions;

  return (
    <>
      <BottomSheet title={record.name} isVisible={sheetName === 'menu'} onClose={closeSheet}>
        <RowGroup>
          <MenuRow
            icon="pencil-outline"
            title={t('storage.records.rename')}
            onPress={() => onSheetChange('rename')}
          />
          {immediateActions.map(({ icon, title, onPress }) => (
            <MenuRow
              key={title}
              icon={icon}
              title={title}
              onPress={() => {
                closeSheet();
                onPress(record);
              }}
            />
          ))}
          <MenuRow
            icon="trash-outline"
            title={t('storage.records.delete')}
            color={colors.errorText}
            onPress={() => onSheetChange('delete')}
          />
        </RowGroup>
      </BottomSheet>
      <NameSheet
        title={t('storage.records.rename')}
        isVisible={sheetName === 'rename'}
        initialName={record.name}
        library={library}
        recordId={record.id}
        onSubmit={(name) => dispatch(library.renameRecord(record.id, name))}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        title={t('storage.records.deleteTitle', { name: record.name })}
        isVisible={sheetName === 'delete'}
        message={t('storage.records.deleteMessage')}
        confirmTitle={t('storage.records.delete')}
        onConfirm={() => dispatch(library.deleteRecord(record.id))}
        onClose={closeSheet}
      />
    </>
  );
}
