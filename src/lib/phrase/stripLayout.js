import { applyOpacity } from '../../constants/theme';
import { listIntegers } from '../numbers';
import { getTala } from '../talas';
import { getTileColor } from './tileColor';
import { getTileSteps } from './tiles';
import { advancePosition, convertToBeats, measureTargetDistance, schedulePhrase } from './timing';

const MIN_BAR_WIDTH = 5.5;
const MIN_LABEL_WIDTH = 16;
const STEP_OPACITIES = { accent: 1, syllable: 0.6, gap: 0.25 };

/** Returns the beats per division: one beat, one cycle or the whole strip, whichever first fits. */
function findDivision(minWidth, beatWidth, cycleBeats, totalBeats) {
  return [1, cycleBeats].find((beatCount) => beatCount * beatWidth >= minWidth) ?? totalBeats;
}

function listTileBars(tile, start, { beatWidth, hasPulseBars }) {
  const x = convertToBeats(start) * beatWidth;
  const pulseWidth = beatWidth / start.pulsesPerBeat;
  const getColor = (stepType) => applyOpacity(getTileColor(tile), STEP_OPACITIES[stepType]);
  if (!hasPulseBars) {
    const color = getColor(tile.kind === 'rest' ? 'gap' : 'accent');
    return [{ x, width: tile.units * pulseWidth, color }];
  }
  const steps = getTileSteps(tile);
  const accentIndex = steps.findIndex((step) => step !== null);
  return steps.map((step, index) => {
    const syllableType = index === accentIndex ? 'accent' : 'syllable';
    const color = getColor(step === null ? 'gap' : syllableType);
    return { x: x + index * pulseWidth, width: pulseWidth, color };
  });
}

/**
 * Lays `phrase` over whole cycles in `width` points. Returns the `{ x, width }` of the `trackBars`,
 * the `tileBars` with their `color`, the `{ x, beatNumber }` of the `labels`, and the landing
 * target's `targetX`.
 */
export function layOutStrip(phrase, width) {
  const schedule = schedulePhrase(phrase);
  const targetDistance = measureTargetDistance(phrase, schedule);
  const targetBeats = convertToBeats(advancePosition(schedule.end, targetDistance));
  const cycleBeats = getTala(phrase).beats;
  const usedBeats = Math.max(1, convertToBeats(schedule.end), targetBeats);
  const totalBeats = Math.ceil(usedBeats / cycleBeats) * cycleBeats;
  const beatWidth = width / totalBeats;
  const hasPulseBars = schedule.entries.every(
    ({ start }) => beatWidth / start.pulsesPerBeat >= MIN_BAR_WIDTH,
  );

  const listDivisions = (minWidth) => {
    const beatCount = findDivision(minWidth, beatWidth, cycleBeats, totalBeats);
    return listIntegers(0, totalBeats / beatCount).map((index) => ({
      x: index * beatCount * beatWidth,
      width: beatCount * beatWidth,
      beatNumber: ((index * beatCount) % cycleBeats) + 1,
    }));
  };

  return {
    totalBeats,
    beatWidth,
    trackBars: listDivisions(MIN_BAR_WIDTH),
    tileBars: schedule.entries.flatMap(({ tileIndex, start }) =>
      listTileBars(phrase.items[tileIndex], start, { beatWidth, hasPulseBars }),
    ),
    labels: listDivisions(MIN_LABEL_WIDTH),
    targetX: targetBeats * beatWidth,
    isOnTarget: targetDistance === 0,
  };
}
