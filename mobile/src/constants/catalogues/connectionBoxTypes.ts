import { createSymbol } from '../../domain/illustration/annotations';
import { groupParts, placePart } from '../../domain/illustration/groups';
import { renderThumbnail } from '../../domain/illustration/sceneRenderer';
import type { CatalogueEntry } from '../../types/guide.types';
import type { ConnectionBoxType } from '../../types/job.types';
import {
  BATTERY,
  DESKTOP_BOX,
  RACK,
  ROUTER,
  VEHICLE_BOX,
} from '../drawings/models/indoorEquipment';
import { SYMBOLS } from '../drawings/symbols';

export const CONNECTION_BOX_TYPES: Record<ConnectionBoxType, CatalogueEntry> = {
  desktopWifi: {
    label: 'Desktop with Wi-Fi',
    summary: 'One indoor box powers the antenna and provides the Wi-Fi.',
    drawing: renderThumbnail(
      'A desktop box with Wi-Fi',
      groupParts(DESKTOP_BOX, createSymbol(SYMBOLS.wifi, [0, 0, 52], 1.3)),
    ),
  },
  desktopRouter: {
    label: 'Desktop with router',
    summary: 'The box powers the antenna. A separate router provides the Wi-Fi.',
    drawing: renderThumbnail(
      'A desktop box and a router',
      groupParts(placePart(ROUTER, [-10, -52, 14]), DESKTOP_BOX),
    ),
  },
  rack: {
    label: 'Rack',
    summary: 'Sits in an equipment cabinet and feeds the site’s own network.',
    drawing: renderThumbnail('An equipment rack', RACK),
  },
  vehicle: {
    label: 'Vehicle (DC power)',
    summary: 'Runs from the battery of a vehicle or vessel, through its own fuse.',
    drawing: renderThumbnail(
      'A finned box and a battery',
      groupParts(placePart(BATTERY, [-10, -52, 10]), VEHICLE_BOX),
    ),
  },
};
