/** `library` falls back to the share sheet when add-only permission is denied. */
export type ExportTarget = 'library' | 'shareJpg' | 'sharePdf';

export type ExportResult =
  | { outcome: 'locked' }
  | {
      outcome: 'saved' | 'shared';
      /** False when the file was delivered but writing a project or `freeExportsUsed` failed. */
      isRecorded: boolean;
    };
