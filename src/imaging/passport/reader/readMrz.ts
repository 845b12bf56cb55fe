import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/types/graphics';
import type { MrzRead } from '@/types/mrz';

import { findMaxBy } from '../../statistics';
import { searchStrips } from '../mrz/findMrz';
import { COLUMN_COUNT } from '../mrz/mrzGeometry';
import { createPixelSource, type PixelSource } from '../pixelSource';
import { alignCells } from './align';
import { sampleBand } from './band';
import { getCellsRegion, getRowsCorners } from './cellBounds';
import { classifyCells } from './classify';
import { decodeLines } from './decodeLines';
import { diagnoseFailure, type Diagnosis } from './diagnose';
import { type LocatedRows, locateRows } from './locateRows';
import { findOrientation, NO_FLIP } from './orientation';
import {
  countCharacters,
  getRawLines,
  isMrzText,
  isOtherDocument,
  selectPrintedColumns,
} from './rawText';

interface ReadAttempt {
  read: MrzRead;
  /** The recognized characters, or Infinity when `read` is certain. */
  characterCount: number;
}

/** With this many characters both rows were located, so the search ends. */
const CONCLUSIVE_CHARACTER_COUNT = 1.5 * COLUMN_COUNT;

/** Returns null when incomplete rows are not MRZ text. */
const readRows = async (
  source: PixelSource,
  { centers, isComplete }: LocatedRows,
): Promise<ReadAttempt | null> => {
  const band = sampleBand(source, centers);
  const isVertical = Math.abs(band.toSource[3]) > Math.abs(band.toSource[0]);
  const cells = selectPrintedColumns(
    await classifyCells(band, await alignCells(band), NO_FLIP),
  );
  const poses = cells.map((row) => row.map(({ pose }) => pose));
  const { lines, uncertainCharacters } = decodeLines(cells);
  if (lines && !isVertical) {
    const corners = getRowsCorners(band, poses, source);
    return {
      read: { status: 'read', lines, corners },
      characterCount: Infinity,
    };
  }

  const { flip, rawLines } = await findOrientation(
    band,
    poses,
    getRawLines(cells),
  );
  if (!isComplete && !isMrzText(rawLines)) return null;
  if (isOtherDocument(rawLines)) {
    return { read: { status: 'notPassport' }, characterCount: Infinity };
  }
  const characterCount = countCharacters(rawLines);
  const isMirrored = flip.isFlippedX !== flip.isFlippedY;
  if (!isMirrored && (flip.isFlippedX || isVertical)) {
    return { read: { status: 'notUpright' }, characterCount };
  }
  const { cause, poses: markedPoses }: Diagnosis = isMirrored
    ? { cause: 'mirrored', poses: poses.flat() }
    : diagnoseFailure(band, poses.flat(), uncertainCharacters, source);
  const region = getCellsRegion(band, markedPoses, source);
  return { read: { status: 'unreadable', cause, region }, characterCount };
};

/**
 * Reads the machine-readable zone (MRZ) of `output`, the decoded JPG of a page. It yields between
 * steps, so `output` must stay undisposed until the promise settles.
 */
export const readMrz = async (
  graphics: Graphics,
  output: SkImage,
): Promise<MrzRead> => {
  const source = createPixelSource(graphics, output);
  const attempts: ReadAttempt[] = [
    { read: { status: 'absent' }, characterCount: -1 },
  ];
  await searchStrips(source, async (strip) => {
    const rows = locateRows(strip);
    const attempt = rows && (await readRows(source, rows));
    if (!attempt) return null;
    attempts.push(attempt);
    return attempt.characterCount >= CONCLUSIVE_CHARACTER_COUNT
      ? attempt
      : null;
  });
  return findMaxBy(attempts, ({ characterCount }) => characterCount).read;
};
