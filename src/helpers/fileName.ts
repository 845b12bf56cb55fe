import { format } from 'date-fns/format';

import type { ProjectKind } from '@/types/project';

export const FILE_NAME_STEMS: Record<ProjectKind, string> = {
  visa: 'visa-photo',
  passport: 'passport-page',
};

export interface FileNameParts {
  prefix: string;
  travelerName: string | null;
  date: Date;
  extension: 'jpg' | 'pdf' | 'zip' | 'txt';
}

/** At most 160 UTF-8 bytes; file systems allow 255 for the whole name. */
const MAX_SLUG_CODE_POINTS = 40;

/** Invisible code points in the letter and mark categories: fillers, joiners, variation selectors. */
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

/** A letter or digit, then letters, digits and combining marks, in any script. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{Mn}\p{Mc}]*/gu;

const createSlug = (text: string): string => {
  const words = text
    .replace(INVISIBLE_PATTERN, '')
    .toLowerCase()
    .normalize('NFC')
    .match(WORD_PATTERN);
  // Array.from splits by code point, so truncation leaves no lone surrogate.
  return Array.from(words?.join('-') ?? '')
    .slice(0, MAX_SLUG_CODE_POINTS)
    .join('')
    .replace(/-$/, '');
};

/** Returns a name such as `visa-photo-alex-20270110-1402.jpg`, in local time, for any `travelerName`. */
export const createFileName = ({
  prefix,
  travelerName,
  date,
  extension,
}: FileNameParts): string => {
  const stem = [
    prefix,
    createSlug(travelerName ?? ''),
    format(date, 'yyyyMMdd-HHmm'),
  ]
    .filter((part) => part !== '')
    .join('-');
  return `${stem}.${extension}`;
};

/** Returns a name such as `2-alex-sample-visa-photo`. `traveler.number` makes equal names unique. */
export const createArchiveEntryName = (
  traveler: { number: number; fullName: string | null },
  suffix: string,
): string =>
  `${traveler.number}-${createSlug(traveler.fullName ?? '') || 'traveler'}-${suffix}`;
