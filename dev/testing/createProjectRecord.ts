import type { VisaProject } from '@/types/project';

/** Returns a valid record of a rendered visa photo. It creates no files. */
export const createProjectRecord = ({
  id = 'project-1',
  ...fields
}: Partial<VisaProject> = {}): VisaProject => ({
  id,
  kind: 'visa',
  createdAt: '2027-01-10T12:00:00.000Z',
  updatedAt: '2027-01-10T12:00:00.000Z',
  status: 'draft',
  revision: 1,
  sourcePath: `projects/${id}-source-0.jpg`,
  sourceWidth: 1200,
  sourceHeight: 1600,
  sourceColorSpace: 'srgb',
  guideFrame: null,
  thumbnailPath: `projects/${id}-thumbnail-1.jpg`,
  outputPath: `projects/${id}-output-1.jpg`,
  outputWidth: 400,
  outputHeight: 600,
  outputBytes: 40_000,
  savedAssetId: null,
  travelerId: 'traveler-1',
  byteLimit: 'default',
  verdict: null,
  firstExportedAt: null,
  freeExportNumber: null,
  adjust: {
    scale: 1.5,
    offsetX: 0,
    offsetY: 0,
    rotationDeg: 0,
    faceFound: true,
  },
  detection: { status: 'done', heads: [] },
  ...fields,
});
