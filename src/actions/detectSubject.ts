import { isDeepEqual } from '@/helpers/equality';
import { getSourceSize } from '@/helpers/project';
import { detectPassportPage } from '@/imaging/passport/detectPassportPage';
import { proposePassportAdjust } from '@/imaging/passport/passportProposal';
import { detectHead } from '@/imaging/visa/detectHead';
import { proposeVisaAdjust } from '@/imaging/visa/visaProposal';
import type { PassportAdjust } from '@/types/passport';
import type {
  PassportDetection,
  ProjectSource,
  VisaDetection,
} from '@/types/project';
import type { VisaAdjust } from '@/types/visa';

import type { ActionContext } from './context';

/** How one kind of project finds its subject and turns the result into an adjustment. */
export interface SubjectDetector<Adjust, Detection> {
  /** Never rejects: a detector failure gives the result for "not found". */
  detectSubject(
    context: ActionContext,
    source: ProjectSource,
  ): Promise<Detection>;
  /** The adjustment that Reset returns to. */
  proposeAdjust(source: ProjectSource, detection: Detection | null): Adjust;
  /** Takes from `proposed` only what the user has not changed between `initial` and `current`. */
  mergeProposal(adjusts: {
    initial: Adjust;
    current: Adjust;
    proposed: Adjust;
  }): Adjust;
}

export const visaDetector: SubjectDetector<VisaAdjust, VisaDetection> = {
  detectSubject: ({ services, sourceImages }, source) =>
    sourceImages
      .withImage(source, async (image) => {
        const faces = await services.faceDetection.detectFaces(
          source.sourcePath,
        );
        return detectHead(services.graphics, image, faces);
      })
      .catch(() => ({ head: null, faceCount: 0 })),
  proposeAdjust: (source, detection) =>
    proposeVisaAdjust(
      getSourceSize(source),
      detection?.head ?? null,
      source.guideFrame,
    ),
  mergeProposal: ({ initial, current, proposed }) =>
    isDeepEqual(current, initial)
      ? proposed
      : { ...current, faceFound: proposed.faceFound },
};

export const passportDetector: SubjectDetector<
  PassportAdjust,
  PassportDetection
> = {
  detectSubject: async ({ services, sourceImages }, source) => ({
    page: await sourceImages
      .withImage(source, (image) =>
        detectPassportPage(services.graphics, image),
      )
      .catch(() => null),
  }),
  proposeAdjust: (source, detection) =>
    proposePassportAdjust(
      getSourceSize(source),
      detection?.page ?? null,
      source.guideFrame,
    ),
  mergeProposal: ({ initial, current, proposed }) => {
    const isOutlineUnchanged = isDeepEqual(
      { ...current, brightness: initial.brightness },
      initial,
    );
    return isOutlineUnchanged
      ? { ...proposed, brightness: current.brightness }
      : current;
  },
};
