export type ExportResult =
  | { outcome: 'locked' }
  | {
      outcome: 'saved' | 'shared';
      /** False when the file has left the app but the project or the count could not be stored. */
      isRecorded: boolean;
    };
