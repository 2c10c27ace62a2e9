/** Returns the `#RRGGBB` value `color` with an `opacity` from 0 to 1. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

const MARIGOLD = '#F2A93B';
const TEAL = '#3CC2CF';
const MINT = '#6EE7B7';
const CORAL = '#F58B8B';

export const colors = {
  screenBackground: '#171A21',
  cardBackground: '#212630',
  controlBackground: '#2A303C',
  outlineColor: '#333B4A',
  inactiveFill: '#566178',
  backdrop: '#000000B3',
  transparent: '#00000000',
  titleText: '#F4F6FA',
  bodyText: '#A8B2C4',
  // Below 4.5:1 on controlBackground; use bodyText there.
  captionText: '#8A94A8',
  actionFill: MARIGOLD,
  actionTint: applyOpacity(MARIGOLD, 0.15),
  textSelection: applyOpacity(MARIGOLD, 0.6),
  actionText: '#1B1405',
  phraseHighlight: TEAL,
  phraseTint: applyOpacity(TEAL, 0.15),
  successText: MINT,
  successTint: applyOpacity(MINT, 0.12),
  errorText: CORAL,
  errorTint: applyOpacity(CORAL, 0.12),
  handFill: '#C9D1E0',
  handNail: '#EEF2F8',
  handActiveNail: '#FFDFA8',
  handCrease: '#17808B',
};

export const jatiColors = {
  3: MINT,
  4: '#6DB9F2',
  5: TEAL,
  6: '#A99BF5',
  7: '#F29BBE',
  8: '#F5A27A',
  9: '#D4DC72',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { mark: 6, control: 12, card: 18, sheet: 24, pill: 999 };

export const iconSizes = { sm: 15, md: 20, lg: 24, xl: 30 };

/** Height of the hand for each `handSize` setting. */
export const handHeights = { s: 112, m: 142, l: 164 };

export const MIN_TARGET_SIZE = 44;

export const OUTLINE_WIDTH = 1;

export const FLOATING_SHADOW = '0 4px 16px #00000066';

/** Text variants. `maxScale` caps the system text size so that large type still fits a phone. */
export const typography = {
  syllable: { fontSize: 58, lineHeight: 78, weight: 'heavy', maxScale: 1 },
  tempo: { fontSize: 32, lineHeight: 36, weight: 'heavy', maxScale: 1 },
  title: { fontSize: 26, lineHeight: 32, weight: 'heavy', maxScale: 1.2 },
  subtitle: { fontSize: 20, lineHeight: 26, weight: 'heavy', maxScale: 1.5 },
  heading: { fontSize: 17, lineHeight: 22, weight: 'heavy', maxScale: 1.75 },
  body: { fontSize: 16, lineHeight: 23, weight: 'regular', maxScale: 2 },
  value: { fontSize: 15, lineHeight: 20, weight: 'bold', maxScale: 2 },
  control: { fontSize: 13, lineHeight: 18, weight: 'bold', maxScale: 2 },
  secondary: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  label: { fontSize: 11, lineHeight: 15, weight: 'bold', maxScale: 2, isUppercase: true },
  // Text inside diagrams of fixed size, such as the beat grid.
  diagram: { fontSize: 11, lineHeight: 15, weight: 'regular', maxScale: 1 },
};
