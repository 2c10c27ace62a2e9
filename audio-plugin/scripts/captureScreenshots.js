// Writes the pictures of docs/plugin.md: the built VST3's panel in the scripted host's window.
import { setTimeout } from 'node:timers/promises';
import {
  capturePanel,
  clickControl,
  resetPointer,
  startWindowManager,
  waitUntil,
} from '../test/e2e/panelWindow';
import { withScriptedHost } from '../test/e2e/scriptedHost';

const REPAINT_DELAY_MS = 2000;

const SCREENSHOTS = [
  {
    name: 'playing',
    setup: {
      panelScale: 2,
      tempoBpm: 100,
      parameters: { 'Phrase length': 3, 'Phrase mode': 'Continuous' },
    },
    renderSeconds: 1.21,
  },
  { name: 'stopped', setup: { panelScale: 1, isPlaying: false }, renderSeconds: 0.1 },
  {
    name: 'previewing',
    setup: {
      panelScale: 1,
      isPlaying: false,
      parameters: {
        Tala: 'Misra Chapu',
        Nadai: 'Khanda',
        'Phrase length': 7,
        Sound: 'Tabla',
        Drone: 'On',
        'Tempo source': 'Internal',
        'Internal tempo': 72,
      },
    },
    isPreview: true,
    renderSeconds: 0.87,
  },
  {
    name: 'warning',
    setup: {
      panelScale: 1,
      tempoBpm: null,
      parameters: {
        Nadai: 'Sankirna',
        Speed: '2nd speed',
        'Phrase length': 16,
        'Phrase mode': 'Continuous',
        'Click level': 0,
        'Base note': 123,
      },
    },
    renderSeconds: 9.3,
  },
];

function captureScreenshot({ name, setup, isPreview, renderSeconds }) {
  return withScriptedHost(async (host) => {
    await host.sendCommand(setup);
    if (isPreview) {
      await clickControl('preview');
      await waitUntil(
        () => host.sendCommand({ renderSeconds: 0.01 }),
        (reply) => reply.peakLevel > 0,
      );
    }
    await host.sendCommand({ renderSeconds });
    resetPointer();
    await setTimeout(REPAINT_DELAY_MS);
    capturePanel('-strip', `PNG24:docs/images/plugin-${name}.png`);
  });
}

async function captureScreenshots() {
  const windowManager = await startWindowManager();
  try {
    for (const screenshot of SCREENSHOTS) await captureScreenshot(screenshot);
  } finally {
    windowManager.kill();
  }
}

captureScreenshots();
