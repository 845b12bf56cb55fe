import { crc32, deflateSync } from 'node:zlib';

import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/types/geometry';

import { graphics } from '../graphics';

export type FileFormat = 'jpeg' | 'png';

const { Skia, ImageFormat } = graphics;

const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0]);
const JPEG_SIGNATURE_LENGTH = 2;
/** The signature and the IHDR chunk. */
const PNG_HEADER_LENGTH = 33;

export const toUint32 = (value: number): Buffer => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
};

const insertBytes = (file: Uint8Array, offset: number, bytes: Buffer) =>
  new Uint8Array(
    Buffer.concat([file.subarray(0, offset), bytes, file.subarray(offset)]),
  );

const insertJpegSegment = (file: Uint8Array, marker: number, data: Buffer) => {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(data.length + 2, 2);
  const segment = Buffer.concat([header, data]);
  return insertBytes(file, JPEG_SIGNATURE_LENGTH, segment);
};

export const decodeImageFile = (file: Uint8Array): SkImage | null =>
  Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(file));

/** Encodes `content` stretched to `size`, or plain gray. The file has no ICC profile. */
export const createImageFile = (
  { width, height }: Size,
  format: FileFormat = 'jpeg',
  content: SkImage | null = null,
): Uint8Array => {
  const surface = Skia.Surface.Make(width, height)!;
  const canvas = surface.getCanvas();
  if (content) {
    canvas.scale(width / content.width(), height / content.height());
    canvas.drawImage(content, 0, 0);
  } else {
    canvas.clear(Skia.Color('gray'));
  }
  const image = surface.makeImageSnapshot();
  const file = Buffer.from(
    image.encodeToBytes(
      format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG,
      90,
    ),
  );
  image.dispose();
  surface.dispose();
  // Renaming the segment makes readers skip the sRGB profile that CanvasKit embeds.
  const profileOffset = file.indexOf('ICC_PROFILE');
  if (profileOffset >= 0) file.write('___', profileOffset);
  return new Uint8Array(file);
};

/** A small JPEG whose header declares `size`, for sizes that are too large to decode in a test. */
export const createLargeJpeg = ({ width, height }: Size): Uint8Array => {
  const file = Buffer.from(createImageFile({ width: 8, height: 8 }));
  const frameOffset = file.indexOf(JPEG_FRAME_MARKER);
  file.writeUInt16BE(height, frameOffset + 5);
  file.writeUInt16BE(width, frameOffset + 7);
  return new Uint8Array(file);
};

/** Adds an EXIF segment whose only tag is the orientation. */
export const addOrientation = (jpeg: Uint8Array, orientation: number) => {
  const tiff = `4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  const data = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.replaceAll(' ', ''), 'hex'),
  ]);
  return insertJpegSegment(jpeg, 0xe1, data);
};

export const addColorProfile = (
  file: Uint8Array,
  format: FileFormat,
  profile: Buffer,
): Uint8Array => {
  if (format === 'jpeg') {
    const data = Buffer.concat([Buffer.from('ICC_PROFILE\0\x01\x01'), profile]);
    return insertJpegSegment(file, 0xe2, data);
  }
  const type = Buffer.from('iCCP');
  const data = Buffer.concat([
    Buffer.from('ICC Profile\0\0'),
    deflateSync(profile),
  ]);
  const checksum = toUint32(crc32(Buffer.concat([type, data])));
  const chunk = Buffer.concat([toUint32(data.length), type, data, checksum]);
  return insertBytes(file, PNG_HEADER_LENGTH, chunk);
};
