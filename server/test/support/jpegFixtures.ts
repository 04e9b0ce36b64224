import sharp from 'sharp';

export const JPEG_SERIAL_NUMBER = 'SERIAL-0123456789';

const START_OF_IMAGE_BYTES = 2;

export function createSolidImage(width = 60, height = 40, background = '#c86432') {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

export function createJpegWithLocation() {
  return createSolidImage()
    .withExif({
      IFD2: { BodySerialNumber: JPEG_SERIAL_NUMBER },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
    })
    .toBuffer();
}

export function createSegment(marker: number, payload: Buffer) {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([header, payload]);
}

export function insertSegments(jpeg: Buffer, segments: Buffer[], offset = START_OF_IMAGE_BYTES) {
  return Buffer.concat([jpeg.subarray(0, offset), ...segments, jpeg.subarray(offset)]);
}

/** A small JPEG whose frame header declares other dimensions. */
export async function createJpegDeclaringSize(width: number, height: number, progressive: boolean) {
  const jpeg = await createSolidImage().jpeg({ progressive }).toBuffer();
  const frameStart = jpeg.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  jpeg.writeUInt16BE(height, frameStart + 5);
  jpeg.writeUInt16BE(width, frameStart + 7);
  return jpeg;
}
