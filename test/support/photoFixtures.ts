import { mean } from 'es-toolkit';
import sharp from 'sharp';

const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '42/1 21/1 36/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '71/1 3/1 36/1',
};

/** A JPEG with GPS tags. As stored, before `orientation` applies, its top left quarter is light. */
export function createJpeg({ width = 400, height = 300, orientation = 1, hue = 210 } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="hsl(${hue}, 50%, 25%)"/>
    <rect width="50%" height="50%" fill="gainsboro"/>
  </svg>`;
  return sharp(Buffer.from(svg))
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: GPS_TAGS })
    .jpeg()
    .toBuffer();
}

/** A file for `app.pickFiles`. */
export async function createPhotoFile(name: string, options = {}) {
  return { name, mimeType: 'image/jpeg', buffer: await createJpeg(options) };
}

/** The mean difference in grey level, from 0 to 255, between the stored pixels of two images. */
export async function measureImageDifference(firstImage: Buffer, secondImage: Buffer) {
  const [firstPixels, secondPixels] = await Promise.all(
    [firstImage, secondImage].map((image) =>
      sharp(image).resize(32, 32, { fit: 'fill' }).greyscale().raw().toBuffer(),
    ),
  );
  return mean(Array.from(firstPixels, (level, index) => Math.abs(level - secondPixels[index])));
}

/** Applies the EXIF orientation with libvips, independently of the app. */
export function orientImage(image: Buffer | string) {
  return sharp(image).autoOrient().toBuffer();
}
