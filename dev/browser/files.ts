import type { NamedFile } from '../fileSystem.fake';

/** The URL path where expoCli.mjs publishes the files that are not bundled. */
export const VENDOR_URL = '/vendor';
export const SAMPLES_URL = `${VENDOR_URL}/samples`;

const blobUrls = new WeakMap<Uint8Array, string>();
const blobUrlRegistry = new FinalizationRegistry(URL.revokeObjectURL);

/** Returns the same URL for the same array, valid for as long as the array is referenced. */
export const getBlobUrl = (bytes: Uint8Array): string => {
  const existingUrl = blobUrls.get(bytes);
  if (existingUrl) return existingUrl;
  const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  blobUrls.set(bytes, url);
  blobUrlRegistry.register(bytes, url);
  return url;
};

export const fetchBytes = async (uri: string): Promise<Uint8Array> => {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
};

/** Opens the browser's file dialog and returns no file when the user cancels. */
export const pickImageFiles = async ({
  multiple,
}: {
  multiple: boolean;
}): Promise<NamedFile[]> => {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple,
  });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
};

export const downloadFile = ({ name, bytes }: NamedFile): void =>
  Object.assign(document.createElement('a'), {
    href: getBlobUrl(bytes),
    download: name,
  }).click();
