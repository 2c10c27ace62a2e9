import { clickControl, startWindowManager, waitUntil } from './panelWindow';
import { withScriptedHost } from './scriptedHost';

let windowManager;

beforeAll(async () => {
  windowManager = await startWindowManager();
});

afterAll(() => {
  windowManager.kill();
});

test('Randomize changes tala, nadai, length and sound, and nothing else', () =>
  withScriptedHost(async (host) => {
    const { parameters: initialValues } = await host.sendCommand({ panelScale: 1 });

    await clickControl('randomize');

    const { parameters } = await waitUntil(
      () => host.sendCommand({}),
      (reply) => reply.parameters.Tala !== 'Adi',
    );
    const changedNames = Object.keys(parameters).filter(
      (name) => parameters[name] !== initialValues[name],
    );
    expect(changedNames).toEqual(['Tala', 'Nadai', 'Phrase length', 'Sound']);
  }));

test('Preview is audible and sends no MIDI', () =>
  withScriptedHost(async (host) => {
    await host.sendCommand({ isPlaying: false, panelScale: 1 });

    await clickControl('preview');

    await waitUntil(
      () => host.sendCommand({ renderSeconds: 0.1 }),
      (reply) => reply.peakLevel > 0,
    );
    const { notes, peakLevel } = await host.sendCommand({ renderSeconds: 4 });
    expect(peakLevel).toBeGreaterThan(0.1);
    expect(notes).toEqual([]);
  }));
