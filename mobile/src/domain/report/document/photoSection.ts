import { fromUint8Array } from 'js-base64';
import type { PageLayout } from '../../../types/ports.types';
import type { PrintedPhoto } from '../../../types/reportContent.types';
import { formatDateTime } from '../../format/dates';
import { formatCount } from '../../format/units';
import { html, SafeHtml, type HtmlValue } from '../../print/html';
import { getPhotoTitle } from '../reportPhotos';
import { renderSection, renderTypedLines } from './blocks';
import { layOutPhotoRows } from './photoRows';

/** Base64 has no character to escape, so megabytes of it skip the escaper. */
function createDataUri({ bytes }: PrintedPhoto): SafeHtml {
  return new SafeHtml(`data:image/jpeg;base64,${fromUint8Array(bytes)}`);
}

/** The time at which a library photo was taken is not known. */
function describeOrigin({ origin, addedAt }: PrintedPhoto): string {
  return origin === 'camera' ? `Taken ${formatDateTime(addedAt)}` : 'From the phone’s library';
}

export function renderPhotos(photos: readonly PrintedPhoto[], layout: PageLayout): HtmlValue {
  const pointsPerPct = (layout.widthPt - 2 * layout.marginPt) / 100;
  const [firstRow, ...otherRows] = layOutPhotoRows(photos).map(({ heightPct, cells }) => {
    const figures = cells.map(
      ({ photo, widthPct }) =>
        html`<figure style="width: ${widthPct}%">
          <img src="${createDataUri(photo)}" style="max-height: ${heightPct * pointsPerPct}pt" />
          <figcaption>
            <p class="value">${getPhotoTitle(photo, photos.indexOf(photo))}</p>
            ${renderTypedLines(photo.caption)}
            <p class="caption">${describeOrigin(photo)}</p>
          </figcaption>
        </figure>`,
    );
    return html`<div class="photo-row unbroken">${figures}</div>`;
  });
  // WebKit ignores `break-after`, so the heading shares an unbroken block with the first row.
  return (
    firstRow && [renderSection('Photos', firstRow, formatCount(photos.length, 'photo')), otherRows]
  );
}
