import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import { useScreenContentStyle } from '../Screen';
import { RecordRow } from './RecordRow';
import { RecordSheets } from './RecordSheets';

// Rows are mounted for the viewport and one viewport on each side.
const WINDOW_SIZE = 3;
// The rows that fill the tallest phone.
const INITIAL_ROW_COUNT = 8;

/**
 * The body of a screen that lists the records of `library` (see createRecordLibrary). Each row has a
 * menu with Rename and Delete, Duplicate if `canDuplicate`, and `extraActions` of
 * `{ icon, title, onPress(record) }`.
 */
export function RecordList({
  library,
  formatSummary,
  renderPreview,
  onOpen,
  canDuplicate,
  extraActions,
  emptyView,
}) {
  const { t } = useTranslation();
  const records = useSelector(library.selectRecords);
  const contentStyle = useScreenContentStyle();
  // `record` outlives its sheet, so that the closing animation still shows its name.
  const [selection, setSelection] = useState(null);

  const renderRow = useCallback(
    ({ item: record }) => (
      <RecordRow
        record={record}
        summary={formatSummary(t, record)}
        onPress={() => onOpen(record)}
        onMenuPress={() => setSelection({ record, sheetName: 'menu' })}
      >
        {renderPreview?.(record)}
      </RecordRow>
    ),
    [formatSummary, onOpen, renderPreview, t],
  );

  return (
    <>
      <FlatList
        testID="record-list"
        data={records}
        renderItem={renderRow}
        windowSize={WINDOW_SIZE}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListEmptyComponent={emptyView}
        contentContainerStyle={contentStyle}
      />
      {selection && (
        <RecordSheets
          {...selection}
          library={library}
          canDuplicate={canDuplicate}
          extraActions={extraActions}
          onSheetChange={(sheetName) => setSelection({ ...selection, sheetName })}
        />
      )}
    </>
  );
}
