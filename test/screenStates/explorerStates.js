import { callDevice, openTab, playFor, tapButton, tapMatch, typeText } from './steps';
import { LONG_NAME, storeDraft, storePhrases } from './storedValues';

const UNFINISHED_DRAFT = storeDraft('5 | 5 | 5 | (1)');
const KORVAI_DRAFT = storeDraft(
  '5 | tam | 4 | tam | 3 | tam | ta di gi na tom | (1) | ta di gi na tom | (1) | ta di gi na tom',
);
const FULL_DRAFT = storeDraft(
  `Tala: Sankirna Dhruva\n${'3 | 4 | 5 | 6 | @5 7 | 8 | 9 | (2)\n'.repeat(8)}`,
);

function defineExplorerState(storedValues, ...steps) {
  return { storedValues, steps: [openTab('Explorer'), ...steps] };
}

const openFirstTile = ({ page }) => page.getByTestId('timeline-tile').first().tap();
const openImport = tapButton('explorer.import.title');
const openLibrary = tapButton('explorer.library.title');
const openSavedPhrase = (driver) => driver.tapMatch(LONG_NAME);

export const EXPLORER_STATES = {
  'explorer-empty': defineExplorerState({}),
  'explorer-not-landing': defineExplorerState(UNFINISHED_DRAFT),
  'explorer-playing': defineExplorerState(KORVAI_DRAFT, playFor(2.1)),
  'explorer-paused': defineExplorerState(KORVAI_DRAFT, playFor(1), callDevice('interrupt')),
  'explorer-full': defineExplorerState(FULL_DRAFT),
  'explorer-cleared-toast': defineExplorerState(UNFINISHED_DRAFT, tapButton('explorer.clear')),
  'explorer-setup-sheet': defineExplorerState(
    UNFINISHED_DRAFT,
    tapMatch('explorer.setup.label', { summary: '' }),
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
  'explorer-tile-sheet': defineExplorerState(UNFINISHED_DRAFT, openFirstTile),
  'explorer-steps-sheet': defineExplorerState(
    UNFINISHED_DRAFT,
    openFirstTile,
    tapButton('explorer.tile.ownSyllables'),
  ),
  'explorer-menu-sheet': defineExplorerState(UNFINISHED_DRAFT, tapButton('explorer.menu.title')),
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
