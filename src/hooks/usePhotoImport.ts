import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { importPhoto, type ImportRequest } from '@/actions/importPhoto';
import type { PhotoSource } from '@/types/services';

import { returnToEditor } from './navigation';
import { useActionContext } from './useActionContext';
import type { Task } from './useTask';

/**
 * Returns a function that imports the photo from `getSource`, if any, and opens its editor.
 * Leaving the screen cancels a retake, which would replace a photo; any other import becomes a draft.
 */
export const usePhotoImport = (
  request: ImportRequest,
  { runExclusive }: Task,
): ((getSource: () => Promise<PhotoSource | null>) => void) => {
  const context = useActionContext();
  const controller = useRef<AbortController | null>(null);
  useFocusEffect(useCallback(() => () => controller.current?.abort(), []));
  return (getSource) =>
    runExclusive('import', async () => {
      controller.current = new AbortController();
      const { signal } = controller.current;
      const source = await getSource();
      if (!source) return;
      const projectId = await importPhoto(
        context,
        source,
        request,
        request.retakeId ? signal : undefined,
      );
      if (projectId && !signal.aborted) returnToEditor(projectId);
    });
};
