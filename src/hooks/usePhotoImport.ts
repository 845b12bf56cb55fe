import { useNavigation } from 'expo-router';

import { importPhoto, type ImportRequest } from '@/actions/importPhoto';
import type { PhotoSource } from '@/types/services';

import { finishImport } from './navigation';
import { useActionContext } from './useActionContext';
import type { Task } from './useTask';

/** Returns a function that imports the photo from `getSource`, if any, and opens its editor. */
export const usePhotoImport = (
  request: ImportRequest,
  { runExclusive }: Task,
): ((getSource: () => Promise<PhotoSource | null>) => void) => {
  const context = useActionContext();
  const navigation = useNavigation();
  return (getSource) =>
    runExclusive('import', async () => {
      const source = await getSource();
      if (!source) return;
      const projectId = await importPhoto(context, source, request);
      if (navigation.isFocused()) finishImport(projectId);
    });
};
