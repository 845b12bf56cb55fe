import type { ConfigPlugin } from 'expo/config-plugins';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

/** The directory name must match `PROJECTS_DIRECTORY` in src/actions/projectFiles.ts. */
const SWIFT_SOURCE = `    do {
      var projectsURL = URL.documentsDirectory.appendingPathComponent("projects", isDirectory: true)
      try FileManager.default.createDirectory(at: projectsURL, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try projectsURL.setResourceValues(resourceValues)
    } catch {
      // A full disk must not stop the launch. The next launch tries again.
      NSLog("Cannot exclude Documents/projects from backups: %@", error.localizedDescription)
    }`;

/** iOS backs up the document directory, and expo-file-system has no API to opt out. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
