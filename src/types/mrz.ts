import type { Quad, Rect } from './geometry';

/** The two 44-character lines of a passport's machine-readable zone (MRZ). */
export type MrzLines = [string, string];

export const MRZ_FAILURE_CAUSES = [
  'covered',
  'glare',
  'blur',
  'cutOff',
  'mirrored',
  'checkDigits',
  'unknown',
] as const;

export type MrzFailureCause = (typeof MRZ_FAILURE_CAUSES)[number];

/** The result of reading a rendered page. Coordinates are fractions of its width and height. */
export type MrzRead =
  | { status: 'read'; lines: MrzLines; corners: Quad }
  | { status: 'unreadable'; cause: MrzFailureCause; region: Rect }
  /** The MRZ of a visa or an identity card. */
  | { status: 'notPassport' }
  /** A passport's MRZ that is upside down or vertical. */
  | { status: 'notUpright' }
  | { status: 'absent' };

/** Names are in capitals, and either may be empty. */
export interface PassportHolder {
  surname: string;
  givenNames: string;
  /** `yyyy-MM-dd`, or null when the passport leaves a part of it unknown. */
  birthDate: string | null;
}

export interface PassportFields extends PassportHolder {
  documentNumber: string;
  /** The three-letter code. */
  nationality: string;
  /** `yyyy-MM-dd`. */
  expiryDate: string;
}

export type PassportValidity =
  | { status: 'expired' | 'expiring' }
  /** `lastArrivalDate`, as `yyyy-MM-dd`, is the last day with six months left. */
  | { status: 'valid'; lastArrivalDate: string };
