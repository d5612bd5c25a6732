export interface ImageSize {
  width: number;
  height: number;
}

export const photoJpegQuality = 0.8;
const maxPhotoDimension = 2048;

/** Scales the size down, never up, until its longer side is at most 2048 pixels. */
export function calculatePhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, maxPhotoDimension / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
