import { assertFileSize, assertImageSize } from './importLimits';

describe('assertFileSize', () => {
  it.each([1, 100_000_000])('accepts %d bytes', (byteCount) => {
    expect(() => assertFileSize(byteCount)).not.toThrow();
  });

  it.each([
    [0, 'emptyFile'],
    [100_000_001, 'fileTooLarge'],
  ])('throws for %d bytes with code %s', (byteCount, code) => {
    expect(() => assertFileSize(byteCount)).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

describe('assertImageSize', () => {
  const maxPixelCount = 64_000_000;

  it.each([
    [100, 100],
    [8000, 8000],
  ])('accepts %d × %d', (width, height) => {
    expect(() =>
      assertImageSize({ width, height }, maxPixelCount),
    ).not.toThrow();
  });

  it.each([
    [99, 4000, 'imageTooSmall'],
    [4000, 99, 'imageTooSmall'],
    [8001, 8000, 'imageTooLarge'],
  ])('throws for %d × %d with code %s', (width, height, code) => {
    expect(() => assertImageSize({ width, height }, maxPixelCount)).toThrow(
      expect.objectContaining({ code }),
    );
  });
});
