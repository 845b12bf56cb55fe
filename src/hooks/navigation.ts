import { router, useLocalSearchParams } from 'expo-router';

import type { ImportRequest } from '@/actions/importPhoto';
import type { Project } from '@/types/project';
import type { NextStep } from '@/types/traveler';

type ImportPath = '/source' | '/camera' | '/library';

export const goHome = (): void => router.dismissTo('/');

export const goBack = (): void =>
  router.canGoBack() ? router.back() : goHome();

export const openSourcePicker = (request: ImportRequest): void =>
  router.navigate({ pathname: '/source', params: { ...request } });

/** The screens of an import replace each other, so Back always exits the import. */
export const switchImportScreen = (
  pathname: ImportPath,
  request: ImportRequest,
): void => router.replace({ pathname, params: { ...request } });

export const openEditor = (projectId: string): void =>
  router.navigate(`/editor/${projectId}`);

/** Returns to the project's editor, or replaces the current screen with it when none is open. */
export const returnToEditor = (projectId: string): void =>
  router.dismissTo(`/editor/${projectId}`);

export const openPreview = (projectId: string): void =>
  router.navigate(`/preview/${projectId}`);

export const openRetake = ({ id, kind }: Project): void =>
  openSourcePicker({ kind, retakeId: id });

export const openFormGuide = (travelerId: string): void =>
  router.navigate(`/guide/${travelerId}`);

export const openNextStep = (travelerId: string, step: NextStep): void => {
  switch (step.type) {
    case 'create':
      return openSourcePicker({ kind: step.kind, travelerId });
    case 'finish':
      return openEditor(step.project.id);
    case 'formGuide':
      return openFormGuide(travelerId);
  }
};

export const useImportRequest = (): ImportRequest => {
  const { kind, travelerId, retakeId } = useLocalSearchParams<{
    kind?: string;
    travelerId?: string;
    retakeId?: string;
  }>();
  return {
    kind: kind === 'passport' ? 'passport' : 'visa',
    ...(travelerId && { travelerId }),
    ...(retakeId && { retakeId }),
  };
};

export const useProjectId = (): string =>
  useLocalSearchParams<{ id: string }>().id;
