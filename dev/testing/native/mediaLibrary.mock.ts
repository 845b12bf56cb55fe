/** expo-media-library 57.0.6, on iOS and on Android 14. */
import { createFullDiskError, disk, IS_IOS, readDiskFile } from './disk';
import { createState } from './state';

interface LibraryAsset {
  id: string;
  bytes: Uint8Array;
  filename: string;
  mediaType: string;
  width: number | null;
  height: number | null;
  creationTime: number | null;
  modificationTime: number;
  /** The original is in iCloud and the device is offline. */
  isInCloud: boolean;
  albumId: string | null;
}

type Access = 'undetermined' | 'all' | 'limited' | 'none';
type SortKey = 'creationTime' | 'modificationTime';

export const library = createState(() => ({
  assets: [] as LibraryAsset[],
  /** Titles by id. */
  albums: {} as Record<string, string | null>,
  access: { read: 'undetermined' as Access, add: 'undetermined' as Access },
  promptResponse: 'all' as Access,
  listeners: new Set<() => void>(),
}));

export const addAsset = (
  fields: Partial<LibraryAsset> & { bytes: Uint8Array },
): LibraryAsset => {
  const index = library.assets.length + 1;
  const asset = {
    id: IS_IOS
      ? `ph://${index}/L0/001`
      : `content://media/external/images/media/${index}`,
    filename: `IMG_${index}.JPG`,
    mediaType: 'image',
    width: null,
    height: null,
    creationTime: index,
    modificationTime: index,
    isInCloud: false,
    albumId: null,
    ...fields,
  };
  library.assets.push(asset);
  if (!IS_IOS) disk.files.set(asset.id, asset.bytes);
  library.listeners.forEach((listener) => listener());
  return asset;
};

const getAsset = (id: string): LibraryAsset => {
  const asset = library.assets.find((candidate) => candidate.id === id);
  if (!asset) throw new Error(`Asset not found: ${id}`);
  return asset;
};

export const loadPhotosAsset = (id: string): Uint8Array => {
  const { bytes, isInCloud } = getAsset(id);
  if (isInCloud) throw new Error('Image cannot be found');
  return bytes;
};

export const AssetField = {
  CREATION_TIME: 'creationTime',
  MEDIA_TYPE: 'mediaType',
  MODIFICATION_TIME: 'modificationTime',
};

export const MediaType = { IMAGE: 'image' };

const assertDeclaredTypes = (mediaTypes = ['photo', 'video']): void => {
  if (!IS_IOS && mediaTypes.some((type) => type !== 'photo')) {
    throw new Error('The permission is not declared in AndroidManifest');
  }
};

const STATUSES = {
  undetermined: 'undetermined',
  all: 'granted',
  limited: 'granted',
  none: 'denied',
};

/** Android 13+ needs no permission to add a photo. */
const getAccess = (writeOnly: boolean): Access => {
  if (!writeOnly) return library.access.read;
  return IS_IOS ? library.access.add : 'all';
};

export const getPermissionsAsync = async (
  writeOnly: boolean,
  mediaTypes?: string[],
) => {
  assertDeclaredTypes(mediaTypes);
  const access = getAccess(writeOnly);
  return {
    status: STATUSES[access],
    granted: STATUSES[access] === 'granted',
    accessPrivileges: access === 'undetermined' ? 'none' : access,
  };
};

export const requestPermissionsAsync = async (
  writeOnly: boolean,
  mediaTypes?: string[],
) => {
  if (getAccess(writeOnly) === 'undetermined') {
    library.access[writeOnly ? 'add' : 'read'] = library.promptResponse;
  }
  return getPermissionsAsync(writeOnly, mediaTypes);
};

export const presentPermissionsPicker = async (mediaTypes?: string[]) => {
  assertDeclaredTypes(mediaTypes);
};

export const addListener = (listener: () => void) => {
  library.listeners.add(listener);
  return { remove: () => library.listeners.delete(listener) };
};

export class Asset {
  constructor(readonly id: string) {}

  /** Never prompts. */
  static async create(uri: string): Promise<Asset> {
    if (getAccess(true) !== 'all') throw new Error('Missing permission');
    const bytes = readDiskFile(uri);
    if (bytes.length > disk.writableBytes) throw createFullDiskError();
    const filename = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    return new Asset(addAsset({ bytes, filename }).id);
  }

  async getFilename(): Promise<string> {
    return getAsset(this.id).filename;
  }

  async getIsInCloud(): Promise<boolean> {
    if (!IS_IOS) throw new Error('getIsInCloud is only available on iOS');
    return getAsset(this.id).isInCloud;
  }
}

export class Album {
  constructor(readonly id: string) {}

  static async getAll(): Promise<Album[]> {
    if (IS_IOS && library.access.read !== 'all')
      throw new Error('Full access is required');
    return Object.keys(library.albums).map((id) => new Album(id));
  }

  async getTitle(): Promise<string> {
    const title = library.albums[this.id];
    if (!title) throw new Error('Album title not found');
    return title;
  }
}

/** Mutable, as the native class is. */
export class Query {
  private assets = [...library.assets];
  private startIndex = 0;
  private count = Infinity;

  eq(field: 'mediaType', value: string): this {
    this.assets = this.assets.filter((asset) => asset[field] === value);
    return this;
  }

  lt(field: SortKey, value: number): this {
    this.assets = this.assets.filter(
      (asset) => (asset[field] ?? Infinity) < value,
    );
    return this;
  }

  album({ id }: Album): this {
    this.assets = this.assets.filter(({ albumId }) => albumId === id);
    return this;
  }

  orderBy({ key, ascending = true }: { key: SortKey; ascending?: boolean }) {
    const direction = ascending ? 1 : -1;
    this.assets.sort((a, b) => direction * ((a[key] ?? 0) - (b[key] ?? 0)));
    return this;
  }

  limit(count: number): this {
    this.count = count;
    return this;
  }

  offset(startIndex: number): this {
    this.startIndex = startIndex;
    return this;
  }

  async exeForMetadata(): Promise<LibraryAsset[]> {
    return this.assets.slice(this.startIndex, this.startIndex + this.count);
  }
}
