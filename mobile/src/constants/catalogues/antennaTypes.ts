import type { AntennaType } from '@boresight/shared/equipment';
import type { CatalogueEntry } from '../../types/guide.types';

export const ANTENNA_TYPES: Record<AntennaType, CatalogueEntry> = {
  parabolic: {
    label: 'Parabolic',
    summary: 'A moving dish under a dome. Often a pair that take turns.',
  },
  flatSingle: {
    label: 'Flat panel, single',
    summary: 'One panel that steers its beam with no moving parts.',
  },
  flatDual: {
    label: 'Flat panel, dual',
    summary: 'Two panels that work as one terminal, each with its own serial number.',
  },
};
