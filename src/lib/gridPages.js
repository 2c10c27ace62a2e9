import { listIntegers, sumNumbers } from './numbers';

const MAX_ROW_BEATS = 4;
const MAX_PAGE_BEATS = 2 * MAX_ROW_BEATS;

/** Returns the beat indexes of each anga of `tala`. */
export function listAngaBeats({ angas }) {
  return angas.map((anga, index) => {
    const start = sumNumbers(angas.slice(0, index).map(({ beats }) => beats));
    return listIntegers(start, start + anga.beats);
  });
}

/** Returns the last of `angaEnds` from `min` to `max`, or `max` when an anga has to be split. */
function findBreak(angaEnds, min, max) {
  return angaEnds.findLast((end) => end >= min && end <= max) ?? max;
}

function splitRows(angaEnds, start, end) {
  if (end - start <= MAX_ROW_BEATS) return [listIntegers(start, end)];
  const rowBreak = findBreak(angaEnds, end - MAX_ROW_BEATS, start + MAX_ROW_BEATS);
  return [listIntegers(start, rowBreak), listIntegers(rowBreak, end)];
}

/**
 * Lays out the cycle of `tala` as pages of one or two rows of beat indexes. Pages and rows break
 * between angas where they can.
 */
export function listGridPages(tala) {
  const angaEnds = listAngaBeats(tala).map((beatIndexes) => beatIndexes.at(-1) + 1);
  const pages = [];
  let start = 0;
  while (start < tala.beats) {
    const minEnd = Math.min(start + MAX_ROW_BEATS + 1, tala.beats);
    const end = findBreak(angaEnds, minEnd, start + MAX_PAGE_BEATS);
    pages.push(splitRows(angaEnds, start, end));
    start = end;
  }
  return pages;
}
