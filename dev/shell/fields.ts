import type { Controls } from '../browser/controls';

/** A select for one control. Its options are typed by that control's values. */
export type Field = {
  [Name in keyof Controls]: {
    name: Name;
    label: string;
    options: [value: Controls[Name], label: string][];
  };
}[keyof Controls];

const DELAY_OPTIONS: [number, string][] = [
  [0, 'None'],
  [1000, '1 second'],
  [5000, '5 seconds'],
];

export const CAMERA_FIELDS: Field[] = [
  {
    name: 'camera',
    label: 'Camera permission',
    options: [
      ['granted', 'Granted'],
      ['undetermined', 'Not asked yet'],
      ['denied', 'Denied'],
    ],
  },
  {
    name: 'cameraError',
    label: 'Camera error',
    options: [
      ['none', 'None'],
      ['start', 'Fails to start'],
      ['capture', 'Fails to capture'],
    ],
  },
];

export const LIBRARY_FIELDS: Field[] = [
  {
    name: 'library',
    label: 'Library permission',
    options: [
      ['granted', 'Granted'],
      ['undetermined', 'Not asked yet'],
      ['limited', 'Limited'],
      ['denied', 'Denied'],
    ],
  },
  {
    name: 'addOnly',
    label: 'Add-only permission',
    options: [
      ['granted', 'Granted'],
      ['denied', 'Denied'],
    ],
  },
  {
    name: 'librarySize',
    label: 'Sample photos',
    options: [
      [0, 'Empty'],
      [4, '4'],
      [500, '500'],
      [50_000, '50,000'],
    ],
  },
];

export const STORE_FIELDS: Field[] = [
  {
    name: 'store',
    label: 'Store behavior',
    options: [
      ['succeed', 'Succeeds'],
      ['cancel', 'User cancels'],
      ['unavailable', 'Unavailable'],
      ['error', 'Error'],
      ['pending', 'Needs approval'],
    ],
  },
  { name: 'storeDelay', label: 'Store delay', options: DELAY_OPTIONS },
  {
    name: 'priorPurchase',
    label: 'Prior purchase',
    options: [
      ['none', 'None'],
      ['pending', 'Pending'],
      ['restorable', 'Found by Restore'],
      ['synced', 'Found at launch'],
    ],
  },
];

export const DEVICE_FIELDS: Field[] = [
  {
    name: 'os',
    label: 'Platform',
    options: [
      ['ios', 'iOS'],
      ['android', 'Android'],
    ],
  },
  {
    name: 'fontScale',
    label: 'Font scale',
    options: [
      [1, '100%'],
      [2, '200%'],
      [3.1, '310%'],
    ],
  },
  { name: 'operationDelay', label: 'Slow operations', options: DELAY_OPTIONS },
  {
    name: 'failure',
    label: 'Failing operation',
    options: [
      ['none', 'None'],
      ['photoList', 'Listing photos'],
      ['import', 'Import'],
      ['detection', 'Face detection'],
      ['render', 'Render'],
      ['save', 'Save and share'],
      ['storageLoad', 'Storage load'],
      ['diskFull', 'Disk full'],
    ],
  },
];
