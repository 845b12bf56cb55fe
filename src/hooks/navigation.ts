import { router, useLocalSearchParams } from 'expo-router';

import type { ImportRequest } from '@/actions/importPhoto';

type ImportPath = '/source' | '/camera' | '/library';

export const goHome = (): void => router.dismissTo('/');

export const goBack = (): void =>
  router.canGoBack() ? router.back() : goHome();

export const openSourcePicker = (request: ImportRequest): void =>
  router.navigate({ pathname: '/source', params: { ...request } });

/** The screens of an import replace each other, so Back always leaves the import. */
export const switchImportScreen = (
  pathname: ImportPath,
  request: ImportRequest,
): void => router.replace({ pathname, params: { ...request } });

export const openEditor = (projectId: string): void =>
  router.navigate(`/editor/${projectId}`);

/** Returns to the editor that started the import, or replaces the import's screen with one. */
export const finishImport = (projectId: string): void =>
  router.dismissTo(`/editor/${projectId}`);

export const openPreview = (projectId: string): void =>
  router.navigate(`/preview/${projectId}`);

export const useImportRequest = (): ImportRequest => {
  const { kind, previousId } = useLocalSearchParams<{
    kind?: string;
    previousId?: string;
  }>();
  return {
    kind: kind === 'passport' ? 'passport' : 'visa',
    ...(previousId && { previousId }),
  };
};

export const useProjectId = (): string =>
  useLocalSearchParams<{ id: string }>().id;
