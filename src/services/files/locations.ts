import { applicationId } from 'expo-application';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Resolves `path` on each use, because the iOS container moves when the app is updated. */
export const getDocumentFile = (path: string): File =>
  new File(Paths.document, path);

const getTemporaryDirectory = (): Directory =>
  new Directory(Paths.cache, 'Temporary');

export const getTemporaryFile = (fileName: string): File =>
  new File(getTemporaryDirectory(), fileName);

/** Every directory in which the app or one of its libraries leaves image files. */
export const listTemporaryDirectories = (): Directory[] => {
  const directories = [
    getTemporaryDirectory(),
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
