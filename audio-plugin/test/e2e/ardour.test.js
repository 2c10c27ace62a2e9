import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { BUILD_DIRECTORY } from './scriptedHost';

const ARDOUR_DIRECTORY = '/usr/lib/ardour7';
const ARDOUR_TIMEOUT_MS = 140_000;
const TICKS_PER_BEAT = 1920;
const TICKS_PER_PULSE = TICKS_PER_BEAT / 5;
const CHECKED_TICKS = 16 * TICKS_PER_BEAT - TICKS_PER_PULSE / 2;
const CLICK_NOTE = 24;

// Normalized, as Ardour holds them: Misra Chapu, khanda nadai, 3 syllables, channel 10, note 36.
const PARAMETERS = {
  Tala: 2 / 3,
  Nadai: 2 / 4,
  'Phrase length': 2 / 15,
  'Phrase mode': 1,
  Sound: 1,
  'Click level': 0,
  Drone: 1,
  'Internal tempo': 143 / 210,
  'MIDI channel': 9 / 15,
  'Base note': 36 / 127,
};

let homeDirectory;
let notes;
let syllables;
let clicks;

function runInHome(command, commandArguments) {
  const { DISPLAY, PATH, XAUTHORITY } = process.env;
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    env: { DISPLAY, PATH, XAUTHORITY, HOME: homeDirectory, LD_LIBRARY_PATH: ARDOUR_DIRECTORY },
    stdio: 'pipe',
    timeout: ARDOUR_TIMEOUT_MS,
  });
}

function installPlugin() {
  const bundlePath = path.join(homeDirectory, '.vst3/Samam.vst3');
  fs.cpSync(path.join(BUILD_DIRECTORY, 'Samam_artefacts/Release/VST3/Samam.vst3'), bundlePath, {
    recursive: true,
  });
  // Ardour discards a scan result that is not a whole second newer than the bundle.
  for (const file of fs.readdirSync(bundlePath, { recursive: true })) {
    fs.utimesSync(path.join(bundlePath, file), 0, 0);
  }
  runInHome(path.join(ARDOUR_DIRECTORY, 'ardour-vst3-scanner'), [bundlePath]);
}

/** Runs ardourSession.lua and returns the fields of each output row that starts with `rowType`. */
function runSession(command, rowType, extraArguments = []) {
  const output = runInHome('ardour7-lua', [
    path.join(__dirname, 'ardourSession.lua'),
    command,
    path.join(homeDirectory, 'session'),
    ...extraArguments,
  ]);
  const rows = output.split('\n').map((line) => line.split(' '));
  return rows.filter(([type]) => type === rowType).map((row) => row.slice(1));
}

function parseNote(fields) {
  const [startTicks, startFrame, lengthTicks, noteNumber, velocity, channel] = fields.map(Number);
  return { startTicks, startFrame, lengthTicks, noteNumber, velocity, channel };
}

function measureGridErrorTicks(gridNotes, intervalTicks) {
  return Math.max(
    ...gridNotes.map((note, index) => Math.abs(note.startTicks - index * intervalTicks)),
  );
}

beforeAll(() => {
  homeDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'samam-ardour-'));
  installPlugin();
  const assignments = Object.entries(PARAMETERS).map(([name, value]) => `${name}=${value}`);
  notes = runSession('record', 'note', assignments)
    .map(parseNote)
    .filter((note) => note.startTicks < CHECKED_TICKS);
  syllables = notes.filter((note) => note.noteNumber !== CLICK_NOTE);
  clicks = notes.filter((note) => note.noteNumber === CLICK_NOTE);
});

afterAll(() => {
  fs.rmSync(homeDirectory, { recursive: true });
});

test('a second track records 80 syllables and 16 clicks in 16 beats', () => {
  expect([syllables.length, clicks.length]).toEqual([80, 16]);
});

test('every recorded note is within 2 ticks of the grid', () => {
  expect(measureGridErrorTicks(syllables, TICKS_PER_PULSE)).toBeLessThanOrEqual(2);
  expect(measureGridErrorTicks(clicks, TICKS_PER_BEAT)).toBeLessThanOrEqual(2);
});

test('the recorded clicks follow the host from 100 to 120 BPM', () => {
  const temposBpm = clicks
    .slice(1)
    .map((click, index) =>
      Math.round((60 * 48_000) / (click.startFrame - clicks[index].startFrame)),
    );

  expect(temposBpm).toEqual([...Array(7).fill(100), ...Array(8).fill(120)]);
});

test('every recorded note lasts half a pulse, to within 2 ticks', () => {
  const errorsTicks = notes.map((note) => Math.abs(note.lengthTicks - 192));

  expect(Math.max(...errorsTicks)).toBeLessThanOrEqual(2);
});

test('the recorded phrase has the chosen notes, accents and channel', () => {
  expect(syllables.slice(0, 4)).toMatchObject([
    { noteNumber: 36, velocity: 110, channel: 10 },
    { noteNumber: 37, velocity: 80, channel: 10 },
    { noteNumber: 38, velocity: 80, channel: 10 },
    { noteNumber: 36, velocity: 110, channel: 10 },
  ]);
});

test('reopening the session restores the parameters', () => {
  const rows = runSession('reopen', 'parameter');

  const restoredValues = new Map(rows.map(([value, ...words]) => [words.join(' '), Number(value)]));
  for (const [name, value] of Object.entries(PARAMETERS)) {
    expect(restoredValues.get(name)).toBeCloseTo(value, 4);
  }
});
