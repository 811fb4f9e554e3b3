import { clampNumber } from '../drag/snapping';

/** The part of a block's height that its grips keep free of text. */
const GRIP_CLEARANCE_IN_LINES = 0.3;
const MAX_TITLE_LINE_COUNT = 4;

// The shortest lines that hold the duration and a useful part of the title or the category.
const MIN_TITLE_LINE_LENGTH = 24;
const MIN_CATEGORY_LINE_LENGTH = 14;

export interface BlockSize {
  heightInLines: number;
  widthInCharacters: number;
}

export interface BlockTexts {
  title: string;
  /** The project's name, "Break" or "No project". */
  category: string;
  /** The start, the end and the duration. */
  times: string;
  duration: string;
}

interface BlockLines {
  titleLineCount: number;
  /** Shown under the title, or beside it in a block of one line. */
  details: string[];
}

export function getTextLineCount(heightInLines: number): number {
  return Math.max(1, Math.floor(heightInLines - GRIP_CLEARANCE_IN_LINES));
}

function listDetails(texts: BlockTexts, lineCount: number, widthInCharacters: number): string[] {
  const { title, category, times, duration } = texts;
  const fittedTimes = times.length <= widthInCharacters ? times : duration;
  if (lineCount === 1) return widthInCharacters >= MIN_TITLE_LINE_LENGTH ? [duration] : [];
  if (title === category) return [fittedTimes];
  if (lineCount > 2) return [category, fittedTimes];
  return [widthInCharacters >= MIN_CATEGORY_LINE_LENGTH ? `${duration} · ${category}` : duration];
}

/** Returns the parts of `texts` that fit in a block. Times are shown whole or not at all. */
export function fitBlockLines(texts: BlockTexts, size: BlockSize): BlockLines {
  const lineCount = getTextLineCount(size.heightInLines);
  const details = listDetails(texts, lineCount, size.widthInCharacters);
  const titleLineCount = clampNumber(lineCount - details.length, 1, MAX_TITLE_LINE_COUNT);
  return { titleLineCount, details };
}
