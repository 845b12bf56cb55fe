import { applicationId } from 'expo-application';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Resolves `path` on each use, because the iOS container moves when the app is updated. */
export const getDocumentFile = (path: string): File =>
  new File(Paths.document, path);

/** Contains one subdirectory for each file written for the share sheet or the photo library. */
export const getExportDirectory = (): Directory =>
  new Directory(Paths.cache, 'Export');

export const getImportDirectory = (): Directory =>
  new Directory(Paths.cache, 'Import');

/** Every directory that holds an import's source or intermediate files. */
export const listImportDirectories = (): Directory[] => {
  const directories = [
    getImportDirectory(),
    new Directory(Paths.cache, 'Camera'),
    new Directory(Paths.cache, 'ImageManipulator'),
  ];
  if (Platform.OS === 'ios') {
    // The document picker copies the chosen file to this directory.
    const container = Paths.document.parentDirectory;
    directories.push(new Directory(container, 'tmp', `${applicationId}-Inbox`));
  }
  return directories;
};
