import type { FaceDetectionService, FileSystemService } from '@/types/services';
import type { DetectedFace } from '@/types/visa';

export interface ScriptedFaceDetection extends FaceDetectionService {
  /** The result for each path. Any other existing file has no face. */
  readonly facesByPath: Map<string, DetectedFace[]>;
  /** Unless null, the result for every path. */
  faces: DetectedFace[] | null;
  /** The argument of each call to `detectFaces`. */
  readonly requestedPaths: string[];
}

export const createScriptedFaceDetection = (
  fileSystem: FileSystemService,
): ScriptedFaceDetection => {
  const detection: ScriptedFaceDetection = {
    facesByPath: new Map(),
    faces: null,
    requestedPaths: [],
    detectFaces: async (path) => {
      detection.requestedPaths.push(path);
      if (!(await fileSystem.hasFile(path))) {
        throw new Error(`No file at path ${path}`);
      }
      return detection.faces ?? detection.facesByPath.get(path) ?? [];
    },
  };
  return detection;
};
