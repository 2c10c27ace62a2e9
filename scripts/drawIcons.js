// Draws the app's icons: a clapping hand whose palm has the eight beats of Adi tala around samam.
const fs = require('node:fs');
const path = require('node:path');
const { Resvg } = require('@resvg/resvg-js');
const hand = require('../data/hand.json');

const BEAT_COUNT = 8;
const FINGER_SPREAD = 0.4;
const LOGO_TRANSFORM = 'rotate(-10) translate(-98 -114)';
const PALM_CENTER_TRANSFORM = 'translate(104 159)';
// Rounds the heel of the palm and cuts off the wrist.
const PALM_CLIP_PATH = 'M0 0 H200 V130 H150 C151 172 138 209 98 209 C78 209 63 199 52 183 H0 Z';

const COLOR_PALETTE = { hand: 'url(#marigold)', beats: '#9E3A14', clapMarks: '#3CC2CF' };
const MONOCHROME_PALETTE = { hand: '#FFFFFF', beats: 'none', clapMarks: '#FFFFFF' };

const DEFINITIONS = `
  <linearGradient id="marigold" x1="0.3" y1="0.1" x2="0.7" y2="0.9">
    <stop offset="0" stop-color="#FFCB66"/>
    <stop offset="0.55" stop-color="#F2A93B"/>
    <stop offset="1" stop-color="#E88F22"/>
  </linearGradient>
  <linearGradient id="slate" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#2A303C"/>
    <stop offset="1" stop-color="#171A21"/>
  </linearGradient>
  <clipPath id="palm"><path d="${PALM_CLIP_PATH}"/></clipPath>
  <filter id="roundCorners">
    <feGaussianBlur stdDeviation="2"/>
    <feComponentTransfer><feFuncA type="linear" slope="14" intercept="-5"/></feComponentTransfer>
  </filter>`;

function drawDigit({ x, y, closedAngle, spreadAngle, path: digitPath }) {
  const angle = closedAngle + (spreadAngle - closedAngle) * FINGER_SPREAD;
  return `<path d="${digitPath}" transform="translate(${x} ${y}) rotate(${angle})"/>`;
}

function drawBeat(beatIndex) {
  return `<circle cy="-24" r="4.6" transform="rotate(${(360 * beatIndex) / BEAT_COUNT})"/>`;
}

// A mask lets one gradient run across all the parts, and cuts the beats out of the palm.
function drawHand(palette) {
  const beats = Array.from({ length: BEAT_COUNT }, (_, beatIndex) => drawBeat(beatIndex));
  return `
    <g transform="${LOGO_TRANSFORM}">
      <mask id="hand">
        <g fill="#FFFFFF" filter="url(#roundCorners)">
          ${hand.digits.map(drawDigit).join('')}
          <path d="${hand.palmPath}" clip-path="url(#palm)"/>
        </g>
        <g fill="#000000" transform="${PALM_CENTER_TRANSFORM}"><circle r="13"/>${beats.join('')}</g>
      </mask>
      <circle r="32" fill="${palette.beats}" transform="${PALM_CENTER_TRANSFORM}"/>
      <rect width="${hand.width}" height="${hand.height}" fill="${palette.hand}" mask="url(#hand)"/>
    </g>`;
}

function drawLogo(palette) {
  return `
    ${drawHand(palette)}
    <path d="${hand.clapMarkPath}" transform="${LOGO_TRANSFORM}"
      stroke="${palette.clapMarks}" stroke-width="7" stroke-linecap="round"/>`;
}

function drawBackground(size, cornerRadius) {
  const corner = -size / 2;
  return `<rect x="${corner}" y="${corner}" width="${size}" height="${size}" rx="${cornerRadius}" fill="url(#slate)"/>`;
}

/** `viewSize` is the side, in drawing units, of the square around the origin that the PNG shows. */
function writeIcon({ filePath, pixelSize, viewSize, content }) {
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><defs>${DEFINITIONS}</defs>${content}</svg>`;
  const renderer = new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } });
  fs.writeFileSync(path.join(__dirname, '..', filePath), renderer.render().asPng());
}

// A launcher's mask is sure to keep only a circle 66/108 as wide as an adaptive icon.
const ADAPTIVE_VIEW_SIZE = 400;

const ICONS = [
  {
    filePath: 'assets/icon.png',
    pixelSize: 1024,
    viewSize: 258,
    content: drawBackground(258, 0) + drawLogo(COLOR_PALETTE),
  },
  {
    filePath: 'assets/android-icon-foreground.png',
    pixelSize: 1024,
    viewSize: ADAPTIVE_VIEW_SIZE,
    content: drawLogo(COLOR_PALETTE),
  },
  {
    filePath: 'assets/android-icon-monochrome.png',
    pixelSize: 1024,
    viewSize: ADAPTIVE_VIEW_SIZE,
    content: drawLogo(MONOCHROME_PALETTE),
  },
  {
    filePath: 'assets/splash-icon.png',
    pixelSize: 1024,
    viewSize: 240,
    content: drawLogo(COLOR_PALETTE),
  },
  {
    filePath: 'dev/public/favicon.ico',
    pixelSize: 96,
    viewSize: 224,
    content: drawBackground(224, 50) + drawHand(COLOR_PALETTE),
  },
  {
    filePath:
      'modules/tala-engine/android/src/main/res/drawable-xxxhdpi/tala_engine_notification.png',
    pixelSize: 96,
    viewSize: 204,
    content: drawHand(MONOCHROME_PALETTE),
  },
];

ICONS.forEach(writeIcon);
