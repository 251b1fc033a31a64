import type { CatalogueEntry } from '../../types/guide.types';
import type { ConnectionBoxType } from '../../types/job.types';

export const CONNECTION_BOX_TYPES: Record<ConnectionBoxType, CatalogueEntry> = {
  desktopWifi: {
    label: 'Desktop with Wi-Fi',
    summary: 'One indoor box powers the antenna and provides the Wi-Fi.',
  },
  desktopRouter: {
    label: 'Desktop with router',
    summary: 'The box powers the antenna. A separate router provides the Wi-Fi.',
  },
  rack: {
    label: 'Rack',
    summary: 'Sits in an equipment cabinet and feeds the site’s own network.',
  },
  vehicle: {
    label: 'Vehicle (DC power)',
    summary: 'Runs from the battery of a vehicle or vessel, through its own fuse.',
  },
};
