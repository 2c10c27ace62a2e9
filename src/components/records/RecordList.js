import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import { useScreenContentStyle } from '../Screen';
import { RecordRow } from './RecordRow';
import { RecordSheets } from './RecordSheets';

// Rows are mounted for the viewport and one viewport on each side.
const WINDOW_SIZE = 3;
// The other visible rows mount while the screen slides in.
const INITIAL_ROW_COUNT = 4;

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
  const records = useSelector(library.selectRecords);
  const contentStyle = useScreenContentStyle();
  // `record` outlives its sheet, so that the closing animation still shows its name.
  const [selection, setSelection] = useState(null);

  const openMenu = useCallback((record) => setSelection({ record, sheetName: 'menu' }), []);
  const renderRow = ({ item }) => (
    <RecordRow
      record={item}
      formatSummary={formatSummary}
      renderPreview={renderPreview}
      onOpen={onOpen}
      onOpenMenu={openMenu}
    />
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
