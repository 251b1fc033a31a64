const MAX_LONG_SIDE_PX = 1600;

export interface PixelSize {
  width: number;
  height: number;
}

/** Returns null when the photo already fits, so that it is never scaled up. */
export function getReducedSize({ width, height }: PixelSize): PixelSize | null {
  const scale = MAX_LONG_SIDE_PX / Math.max(width, height);
  if (scale >= 1) {
    return null;
  }
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
