import { callDevice, openTab, playFor, tapButton, tapMatch, typeText } from './steps';
import { LONG_NAME, storeDraft, storePhrases } from './storedValues';

const UNFINISHED_DRAFT = storeDraft('5 | 5 | 5 | (1)');
const KORVAI_DRAFT = storeDraft(
  '5 | tam | 4 | tam | 3 | tam | ta di gi na tom | (1) | ta di gi na tom | (1) | ta di gi na tom',
);
const FULL_DRAFT = storeDraft(
  `Tala: Sankirna Dhruva\n${'3 | 4 | 5 | 6 | @5 7 | 8 | 9 | (2)\n'.repeat(8)}`,
);
const LONGEST_TILE_DRAFT = storeDraft('ta , di , gi na tom , '.repeat(4));

function defineExplorerState(storedValues, ...steps) {
  return { storedValues, steps: [openTab('Explorer'), ...steps] };
}

const openTile =
  (index) =>
  ({ page }) =>
    page.getByTestId('timeline-tile').nth(index).tap();
const openSetup = tapMatch('explorer.setup.label', { summary: '' });
const openImport = tapButton('explorer.import.title');
const openLibrary = tapButton('explorer.library.title');
const openSavedPhrase = (driver) => driver.tapMatch(LONG_NAME);

export const EXPLORER_STATES = {
  'explorer-empty': defineExplorerState({}),
  'explorer-not-landing': defineExplorerState(UNFINISHED_DRAFT),
  'explorer-playing': defineExplorerState(KORVAI_DRAFT, playFor(2.1)),
  'explorer-paused': defineExplorerState(KORVAI_DRAFT, playFor(1), callDevice('interrupt')),
  'explorer-full': defineExplorerState(FULL_DRAFT),
  'explorer-saved-phrase': defineExplorerState(storePhrases(), openLibrary, openSavedPhrase),
  'explorer-cleared-toast': defineExplorerState(UNFINISHED_DRAFT, tapButton('explorer.clear')),
  'explorer-setup-sheet': defineExplorerState(UNFINISHED_DRAFT, openSetup),
  'explorer-second-speed-sheet': defineExplorerState(
    storeDraft('Tala: Sankirna Dhruva\nNadai: Sankirna\nSpeed: second\n9'),
    openSetup,
  ),
  'explorer-placement-sheet': defineExplorerState(
    UNFINISHED_DRAFT,
    tapButton('explorer.placement.title'),
  ),
  'explorer-fix-sheet': defineExplorerState(UNFINISHED_DRAFT, tapButton('explorer.fix.action')),
  'explorer-tihai-sheet': defineExplorerState(
    UNFINISHED_DRAFT,
    tapButton('explorer.palette.tihai'),
  ),
  'explorer-tile-sheet': defineExplorerState(UNFINISHED_DRAFT, openTile(0)),
  'explorer-waiting-tile-sheet': defineExplorerState(storeDraft('5 | @3 6'), openTile(1)),
  'explorer-tile-nadai-sheet': defineExplorerState(
    UNFINISHED_DRAFT,
    openTile(0),
    tapMatch('explorer.tile.nadai'),
  ),
  'explorer-steps-sheet': defineExplorerState(
    UNFINISHED_DRAFT,
    openTile(0),
    tapButton('explorer.tile.ownSyllables'),
  ),
  'explorer-longest-steps-sheet': defineExplorerState(
    LONGEST_TILE_DRAFT,
    openTile(0),
    tapButton('explorer.tile.ownSyllables'),
  ),
  'explorer-menu-sheet': defineExplorerState(UNFINISHED_DRAFT, tapButton('explorer.menu.title')),
  'explorer-name-sheet': defineExplorerState(KORVAI_DRAFT, tapButton('common.save')),
  'explorer-save-sheet': defineExplorerState(
    storePhrases(),
    openLibrary,
    openSavedPhrase,
    tapButton('common.save'),
  ),

  'import-empty': defineExplorerState({}, openImport),
  'import-valid': defineExplorerState(
    {},
    openImport,
    typeText('5 | tam , , | ta di , gi na tom | (2)'),
  ),
  'import-error': defineExplorerState({}, openImport, typeText('ta ka | ta xo mi')),

  'library-empty': defineExplorerState({}, openLibrary),
  'library-list': defineExplorerState(storePhrases(), openLibrary),
  'library-menu': defineExplorerState(
    storePhrases(),
    openLibrary,
    tapButton('storage.records.moreActions', { name: LONG_NAME }),
  ),
};
