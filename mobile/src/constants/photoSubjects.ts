import type { PhotoSubject } from '../types/report.types';

export const PHOTO_SUBJECTS: Record<PhotoSubject, { label: string; hint: string }> = {
  site: { label: 'Site', hint: 'Stand back to show the whole site.' },
  antenna: { label: 'Antenna', hint: 'Show the whole antenna.' },
  mount: { label: 'Mount', hint: 'Show the fixings or the ballast.' },
  skyNorth: { label: 'Sky to the north', hint: 'Look north from beside the antenna.' },
  skyEast: { label: 'Sky to the east', hint: 'Look east from beside the antenna.' },
  skySouth: { label: 'Sky to the south', hint: 'Look south from beside the antenna.' },
  skyWest: { label: 'Sky to the west', hint: 'Look west from beside the antenna.' },
  earthing: { label: 'Earthing', hint: 'Show where the earth lead is bonded.' },
  cable: { label: 'Cable', hint: 'Show how the cable is routed and secured.' },
  buildingEntry: { label: 'Building entry', hint: 'Show the drip loop and the seal.' },
  boxLights: { label: 'Box lights', hint: 'Show the connection box with its lights on.' },
  serialLabel: { label: 'Serial label', hint: 'Get close enough to read the number.' },
};
