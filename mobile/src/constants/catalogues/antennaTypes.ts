import type { AntennaType } from '@boresight/shared/equipment';
import { renderThumbnail } from '../../domain/illustration/sceneRenderer';
import type { CatalogueEntry } from '../../types/guide.types';
import { createPedestal, PANEL, PANEL_PAIR, RADOME } from '../drawings/models/antennas';

export const ANTENNA_TYPES: Record<AntennaType, CatalogueEntry> = {
  parabolic: {
    label: 'Parabolic',
    summary: 'A moving dish under a dome. Often a pair that take turns.',
    drawing: renderThumbnail('A dome on a mast', createPedestal(18, RADOME)),
  },
  flatSingle: {
    label: 'Flat panel, single',
    summary: 'One panel that steers its beam with no moving parts.',
    drawing: renderThumbnail('One flat panel on a mast', createPedestal(36, PANEL)),
  },
  flatDual: {
    label: 'Flat panel, dual',
    summary: 'Two panels that work as one terminal, each with its own serial number.',
    drawing: renderThumbnail('Two flat panels', PANEL_PAIR),
  },
};
