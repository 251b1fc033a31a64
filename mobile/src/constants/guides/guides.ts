import { antennaTypeSchema } from '@boresight/shared/equipment';
import type { Guide, GuideGroup, GuideGroupId, GuideId } from '../../types/guide.types';
import { connectionBoxTypeSchema, mountTypeSchema } from '../../types/job.types';
import { ANTENNA_TYPES } from '../catalogues/antennaTypes';
import { CONNECTION_BOX_TYPES } from '../catalogues/connectionBoxTypes';
import { MOUNT_TYPES } from '../catalogues/mountTypes';
import { FLAT_DUAL_GUIDE, FLAT_SINGLE_GUIDE, PARABOLIC_GUIDE } from './antennaGuides';
import {
  DESKTOP_ROUTER_BOX_GUIDE,
  DESKTOP_WIFI_BOX_GUIDE,
  RACK_BOX_GUIDE,
  VEHICLE_BOX_GUIDE,
} from './connectionBoxGuides';
import {
  GROUND_MOUNT_GUIDE,
  NON_PENETRATING_MOUNT_GUIDE,
  POLE_MOUNT_GUIDE,
  VEHICLE_MOUNT_GUIDE,
  WALL_MOUNT_GUIDE,
} from './mountGuides';
import { OVERVIEW_GUIDE } from './overviewGuide';
import { SAFETY_GUIDE } from './safetyGuide';

/** In the order of the manual's chapters. */
export const GUIDES: Record<GuideId, Guide> = {
  overview: OVERVIEW_GUIDE,
  safety: SAFETY_GUIDE,
  'antenna.parabolic': PARABOLIC_GUIDE,
  'antenna.flatSingle': FLAT_SINGLE_GUIDE,
  'antenna.flatDual': FLAT_DUAL_GUIDE,
  'mount.nonPenetrating': NON_PENETRATING_MOUNT_GUIDE,
  'mount.pole': POLE_MOUNT_GUIDE,
  'mount.wall': WALL_MOUNT_GUIDE,
  'mount.ground': GROUND_MOUNT_GUIDE,
  'mount.vehicle': VEHICLE_MOUNT_GUIDE,
  'box.desktopWifi': DESKTOP_WIFI_BOX_GUIDE,
  'box.desktopRouter': DESKTOP_ROUTER_BOX_GUIDE,
  'box.rack': RACK_BOX_GUIDE,
  'box.vehicle': VEHICLE_BOX_GUIDE,
};

export const GUIDE_LIST_TITLES = {
  suitability: 'Choose it when',
  tools: 'You need',
  makerFigures: 'Look up in the maker’s manual',
} as const;

export const GUIDE_GROUPS: Record<GuideGroupId, GuideGroup> = {
  antennas: {
    title: 'Antennas',
    summary: 'Assemble a dish or a flat panel',
    icon: 'radio',
    entries: antennaTypeSchema.options.map((type) => ({
      ...ANTENNA_TYPES[type],
      guideId: `antenna.${type}`,
    })),
  },
  mounts: {
    title: 'Mounts',
    summary: 'Which to choose, and how to fit it',
    icon: 'tool',
    entries: mountTypeSchema.options.map((type) => ({
      ...MOUNT_TYPES[type],
      guideId: `mount.${type}`,
    })),
  },
  boxes: {
    title: 'Connection boxes',
    summary: 'What connects to what',
    icon: 'hard-drive',
    entries: connectionBoxTypeSchema.options.map((type) => ({
      ...CONNECTION_BOX_TYPES[type],
      guideId: `box.${type}`,
    })),
  },
};
