import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { getProject } from '@/actions/context';
import type { Project } from '@/types/project';

import { useActionContext } from './useActionContext';

export type EditorInput =
  | { status: 'loading' }
  | { status: 'loaded'; project: Project; image: SkImage }
  | { status: 'failed'; error: unknown };

/**
 * Loads a snapshot of the project and its decoded source. The image's lease lasts until the caller
 * unmounts. The snapshot does not follow the store, so autosaves cause no render.
 */
export const useEditorInput = (projectId: string): EditorInput => {
  const context = useActionContext();
  const [input, setInput] = useState<EditorInput>({ status: 'loading' });

  useEffect(() => {
    const { projectQueue, services, sourceImages } = context;
    const lease = sourceImages.retainImage(getProject(context, projectId));
    Promise.all([
      // The previous session's last write may still be queued.
      projectQueue.runTask(projectId, async () =>
        getProject(context, projectId),
      ),
      lease.image,
    ]).then(
      ([project, image]) => setInput({ status: 'loaded', project, image }),
      (error: unknown) => {
        services.errorLog.recordError('open', error);
        setInput({ status: 'failed', error });
      },
    );
    return lease.release;
  }, [context, projectId]);

  return input;
};
