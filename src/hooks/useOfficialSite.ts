import { useActionContext } from './useActionContext';
import type { Task } from './useTask';

export const OFFICIAL_HOST = 'evisa.imigrasi.go.id';

/** Returns a function that opens the portal in the system browser. */
export const useOfficialSite = ({ runTask }: Task): (() => void) => {
  const { linking } = useActionContext().services;
  return () =>
    runTask('link', () => linking.openUrl(`https://${OFFICIAL_HOST}`));
};
