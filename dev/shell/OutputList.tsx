import { BYTES_PER_KB } from '@/imaging/encode';

import { downloadFile } from '../browser/files';
import type { PreviewState } from '../browser/previewApi';
import type { NamedFile } from '../fileSystem.fake';

interface FileRowProps {
  file: NamedFile;
  destination: 'Saved' | 'Shared';
}

const FileRow = ({ file, destination }: FileRowProps) => (
  <li className="row">
    <span>
      {file.name}
      <small>
        {destination} · {Math.round(file.bytes.length / BYTES_PER_KB)} KB
      </small>
    </span>
    <button onClick={() => downloadFile(file)}>Download</button>
  </li>
);

interface OutputListProps {
  /** Absent while the app loads. */
  state?: PreviewState;
}

export const OutputList = ({ state }: OutputListProps) => (
  <section className="card output">
    <h2>Output</h2>
    <ul>
      {state?.savedFiles.map((file, index) => (
        <FileRow key={index} file={file} destination="Saved" />
      ))}
      {state?.sharedFiles.map((file, index) => (
        <FileRow key={index} file={file} destination="Shared" />
      ))}
      {state?.copiedTexts.map((text, index) => (
        <li className="row" key={index}>
          Copied {text}
        </li>
      ))}
      {state?.openedUrls.map((url, index) => (
        <li className="row" key={index}>
          Opened {url}
        </li>
      ))}
      {state && state.openSettingsCount > 0 && (
        <li className="row">
          Opened the system settings ({state.openSettingsCount}×)
        </li>
      )}
    </ul>
    <p>Files that the app saves or shares appear here, ready to download.</p>
  </section>
);
