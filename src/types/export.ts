/** `library` falls back to the share sheet when add-only permission is denied. */
export type ExportTarget = 'library' | 'shareJpg' | 'sharePdf';

export type ExportResult =
  | { outcome: 'locked' }
  | {
      outcome: 'saved' | 'shared';
      /** False when the file has left the app but a project or the count could not be stored. */
      isRecorded: boolean;
    };
