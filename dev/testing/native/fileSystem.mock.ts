/** expo-file-system 57.0.7 */
import {
  createFullDiskError,
  disk,
  getCacheUri,
  getDocumentUri,
  getFreeBytes,
  IS_IOS,
  readDiskFile,
} from './disk';
import { createState } from './state';

type Segment = string | { uri: string };

export const filePicker = createState(() => ({
  /** The contents of the file that the user picks; null cancels. */
  selection: null as Uint8Array | null,
}));

export const FileMode = { ReadOnly: 'r' };

const joinSegments = (segments: Segment[]): string =>
  new URL(
    segments
      .map((segment) => (typeof segment === 'string' ? segment : segment.uri))
      .map((segment) => segment.replace(/\/$/, ''))
      .join('/'),
  ).href;

const listDescendants = (uris: Iterable<string>, parentUri: string): string[] =>
  [...uris].filter((uri) => uri.startsWith(parentUri));

export class Directory {
  readonly uri: string;

  constructor(...segments: Segment[]) {
    this.uri = `${joinSegments(segments)}/`;
  }

  get exists(): boolean {
    const uris = [...disk.directories, ...disk.files.keys()];
    return listDescendants(uris, this.uri).length > 0;
  }

  get parentDirectory(): Directory {
    return new Directory(new URL('..', this.uri).href);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error('It already exists');
    disk.directories.add(this.uri);
  }

  /** The time of the first file in the directory. */
  info(): { modificationTime?: number } {
    return this.list()[0]?.info() ?? {};
  }

  list(): (File | Directory)[] {
    if (!this.exists) throw new Error(`No such directory: ${this.uri}`);
    const names = listDescendants(
      [...disk.directories, ...disk.files.keys()],
      this.uri,
    ).flatMap((uri) => uri.slice(this.uri.length).match(/^[^/]+\/?/) ?? []);
    return [...new Set(names)].map((name) =>
      name.endsWith('/') ? new Directory(this, name) : new File(this, name),
    );
  }

  delete(): void {
    this.list().forEach((entry) => entry.delete());
    disk.directories.delete(this.uri);
  }
}

export class File {
  uri: string;

  constructor(...segments: Segment[]) {
    this.uri = joinSegments(segments);
    if (IS_IOS && !this.uri.startsWith('file://')) {
      throw new Error(`Not a file URL: ${this.uri}`);
    }
  }

  /** iOS returns a copy; Android returns the user's own document. */
  static async pickFileAsync() {
    if (!filePicker.selection) return { result: null, canceled: true };
    const uri = IS_IOS
      ? `${disk.containerUri}tmp/com.bingkai.app-Inbox/scan`
      : 'content://com.android.providers.downloads.documents/document/7';
    disk.files.set(uri, filePicker.selection);
    return { result: new File(uri), canceled: false };
  }

  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number | null {
    return disk.files.get(this.uri)?.length ?? null;
  }

  get name(): string {
    return decodeURIComponent(this.uri.slice(this.uri.lastIndexOf('/') + 1));
  }

  get parentDirectory(): Directory {
    return new Directory(new URL('.', this.uri).href);
  }

  info(): { modificationTime?: number } {
    return { modificationTime: disk.modificationTimes.get(this.uri) };
  }

  async bytes(): Promise<Uint8Array> {
    return this.read(0, Infinity);
  }

  /** Not atomic. On Android a short write is not an error. */
  write(bytes: Uint8Array): void {
    this.assertParentExists();
    disk.files.set(this.uri, bytes.slice(0, disk.writableBytes));
    disk.modificationTimes.set(this.uri, Date.now());
    const isShortWrite = bytes.length > disk.writableBytes;
    if (isShortWrite && (IS_IOS || disk.writableBytes === 0)) {
      throw createFullDiskError();
    }
  }

  open() {
    if (this.uri.startsWith('content://media/')) {
      throw new Error(`File handle is not supported for ${this.uri}`);
    }
    const handle = {
      offset: 0,
      readBytes: (length: number) => this.read(handle.offset, length),
      close: () => undefined,
    };
    return handle;
  }

  delete(): void {
    if (!disk.files.delete(this.uri)) throw new Error('path does not exist');
  }

  async copy(destination: File): Promise<void> {
    if (destination.exists) throw new Error('Destination already exists');
    const bytes = readDiskFile(this.uri);
    destination.write(bytes);
    if (bytes.length > disk.writableBytes) throw createFullDiskError();
  }

  async move(destination: File, { overwrite = false } = {}): Promise<void> {
    destination.assertParentExists();
    if (destination.exists && !overwrite) {
      throw new Error('Destination already exists');
    }
    disk.files.set(destination.uri, readDiskFile(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  private read(offset: number, length: number): Uint8Array {
    const bytes = readDiskFile(this.uri).slice(offset, offset + length);
    disk.largestReadBytes = Math.max(disk.largestReadBytes, bytes.length);
    return bytes;
  }

  private assertParentExists(): void {
    if (!this.parentDirectory.exists) {
      throw new Error(`No parent directory for ${this.uri}`);
    }
  }
}

export const Paths = {
  get document(): Directory {
    return new Directory(getDocumentUri());
  },
  get cache(): Directory {
    return new Directory(getCacheUri());
  },
  get availableDiskSpace(): number {
    return getFreeBytes();
  },
};
