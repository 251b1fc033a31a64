import { clamp, sumBy } from 'es-toolkit';
import type { PhotoDetails } from '../../../types/report.types';

type PhotoSize = Pick<PhotoDetails, 'widthPx' | 'heightPx'>;

interface PhotoRow<Photo> {
  /** `heightPct` and `widthPct` are shares of the printable width. */
  heightPct: number;
  cells: { photo: Photo; widthPct: number }[];
}

export const PHOTO_GAP_PCT = 2;

// All are width-to-height ratios. A cell keeps room for a caption, whatever its photo's shape.
const CELL_RATIO = { min: 0.56, max: 3.6 };
// The maximum takes two 16:9 photos. The minimum keeps three rows on a page.
const ROW_RATIO = { min: 2.66, max: 3.6 };
const SINGLE_PHOTO_ROW_RATIO = 1.8;
const MAX_ROW_PHOTO_COUNT = 4;

function getCellRatio({ widthPx, heightPx }: PhotoSize): number {
  return clamp(widthPx / heightPx, CELL_RATIO.min, CELL_RATIO.max);
}

function groupIntoRows<Photo extends PhotoSize>(photos: readonly Photo[]): Photo[][] {
  const rows: Photo[][] = [];
  for (const photo of photos) {
    const row = rows.at(-1);
    if (
      row &&
      row.length < MAX_ROW_PHOTO_COUNT &&
      sumBy([...row, photo], getCellRatio) <= ROW_RATIO.max
    ) {
      row.push(photo);
    } else {
      rows.push([photo]);
    }
  }
  return rows;
}

/** Justified rows: the photos keep their order and shape, and those of one row share a height. */
export function layOutPhotoRows<Photo extends PhotoSize>(
  photos: readonly Photo[],
): PhotoRow<Photo>[] {
  const minRowRatio = photos.length === 1 ? SINGLE_PHOTO_ROW_RATIO : ROW_RATIO.min;
  return groupIntoRows(photos).map((row) => {
    const availablePct = 100 - PHOTO_GAP_PCT * (row.length - 1);
    const heightPct = availablePct / Math.max(sumBy(row, getCellRatio), minRowRatio);
    return {
      heightPct,
      cells: row.map((photo) => ({ photo, widthPct: heightPct * getCellRatio(photo) })),
    };
  });
}
