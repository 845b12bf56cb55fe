import { strFromU8, unzlibSync } from 'fflate';

const JPEG_SIGNATURE_LENGTH = 2;
const JPEG_APP2_MARKER = 0xffe2;
const JPEG_SCAN_MARKER = 0xffda;
const JPEG_PROFILE_LABEL = 'ICC_PROFILE\0';
const PNG_SIGNATURE_LENGTH = 8;

export const createDataView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const readAscii = (
  bytes: Uint8Array,
  offset: number,
  length: number,
): string => strFromU8(bytes.subarray(offset, offset + length), true);

/** A segment is a 2-byte marker, a 2-byte length that includes itself, and the data. */
const readJpegProfile = (file: Uint8Array): Uint8Array | null => {
  const view = createDataView(file);
  const parts: number[][] = [];
  let offset = JPEG_SIGNATURE_LENGTH;
  while (
    offset + 4 <= file.length &&
    view.getUint16(offset) !== JPEG_SCAN_MARKER
  ) {
    const end = offset + 2 + view.getUint16(offset + 2);
    const data = file.subarray(offset + 4, end);
    if (
      view.getUint16(offset) === JPEG_APP2_MARKER &&
      readAscii(data, 0, JPEG_PROFILE_LABEL.length) === JPEG_PROFILE_LABEL
    ) {
      // The label precedes the part's number and the part count, of one byte each.
      parts.push(Array.from(data.subarray(JPEG_PROFILE_LABEL.length + 2)));
    }
    offset = end;
  }
  return parts.length > 0 ? Uint8Array.from(parts.flat()) : null;
};

/** A chunk is a 4-byte data length, a 4-byte type, the data and a 4-byte checksum. */
const readPngProfile = (file: Uint8Array): Uint8Array | null => {
  const view = createDataView(file);
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + 8 <= file.length) {
    const dataEnd = offset + 8 + view.getUint32(offset);
    if (readAscii(file, offset + 4, 4) === 'iCCP') {
      const data = file.subarray(offset + 8, dataEnd);
      // A null-terminated name and one byte for the compression method come first.
      return unzlibSync(data.subarray(data.indexOf(0) + 2));
    }
    offset = dataEnd + 4;
  }
  return null;
};

/** Returns the ICC profile in the header of a file that the system's encoder wrote. */
export const readEmbeddedProfile = (
  file: Uint8Array,
  extension: 'jpg' | 'png',
): Uint8Array | null =>
  extension === 'jpg' ? readJpegProfile(file) : readPngProfile(file);
