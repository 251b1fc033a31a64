import type { Guide, GuideStep } from '../../types/guide.types';
import type { Part } from '../../types/illustration.types';
import { ANTENNA_TYPES } from '../catalogues/antennaTypes';
import { PANEL, RADOME } from '../drawings/models/antennas';
import {
  createCableScene,
  createFixingScene,
  createLabelScene,
  createLevellingScene,
  createPairScene,
  SHIPPING_LOCK_SCENE,
} from '../drawings/scenes/antennaScenes';

const TOOLS = [
  'Spanners and hex keys',
  'Torque wrench',
  'Spirit level',
  'Sealing tape and outdoor cable ties',
];

const MAKER_FIGURES = ['Bolt torque', 'Levelling tolerance', 'Cable type, length and bend radius'];

function createClosingSteps(antenna: Part): GuideStep[] {
  return [
    {
      title: 'Earth it and connect the cable',
      text: 'Fit the earth conductor first. Tighten and seal the plug, and tie the cable to the mast without crushing it. Leave a drip loop before the cable goes indoors.',
      warning: 'The antenna cable carries power. Keep the connection box unplugged.',
      scene: createCableScene(antenna),
    },
    {
      title: 'Level and tighten',
      text: 'Level with a spirit level, and tighten the bolts crosswise. Step back, switch on, and read pitch and roll on the Tilt and heading page. Switch off again for each correction. If the maker asks for a tilt, enter it there as the target.',
      scene: createLevellingScene(antenna),
    },
  ];
}

const PANEL_LABEL_SCENE = createLabelScene(PANEL, [10, 24, 14]);
const PANEL_FIXING_SCENE = createFixingScene(PANEL);
const PANEL_CLOSING_STEPS = createClosingSteps(PANEL);

export const PARABOLIC_GUIDE: Guide = {
  title: 'Parabolic antenna',
  summary: ANTENNA_TYPES.parabolic.summary,
  tools: [...TOOLS, 'Lifting straps'],
  steps: [
    {
      title: 'Unpack and scan',
      text: 'Check the dome for cracks and the parts against the packing list. Scan the serial number now, while the label is easy to reach.',
      scene: createLabelScene(RADOME, [12, 23, 30]),
    },
    {
      title: 'Place a pair apart',
      text: 'One dish follows the satellite while the other turns to the next, so both need the same open sky. Keep them at one height and at the maker’s spacing. Note which one is the primary.',
      scene: createPairScene(RADOME),
    },
    {
      title: 'Lift it onto the mount',
      text: 'Lift by the base or the lifting points, never by the dome. Turn the heading mark as the maker directs, and start every bolt by hand before you let go.',
      scene: createFixingScene(RADOME),
    },
    {
      title: 'Remove any shipping locks',
      text: 'Some models hold the dish still with straps, foam or bolts. If the maker’s manual lists any, remove them all and close the dome on a clean seal. Otherwise leave the dome shut.',
      warning: 'Switching on with a lock in place can damage the motors.',
      scene: SHIPPING_LOCK_SCENE,
    },
    ...createClosingSteps(RADOME),
  ],
  makerFigures: [...MAKER_FIGURES, 'Spacing and direction of a pair'],
};

export const FLAT_SINGLE_GUIDE: Guide = {
  title: 'Single flat panel',
  summary: ANTENNA_TYPES.flatSingle.summary,
  tools: TOOLS,
  steps: [
    {
      title: 'Unpack and scan',
      text: 'Rest the panel face up on its packing, and check it for damage. Scan the serial number now, while the label is easy to reach. Put no tools, paint or stickers on the face.',
      scene: PANEL_LABEL_SCENE,
    },
    {
      title: 'Bolt it to the mount',
      text: 'Lower the panel onto the top plate, with its heading mark turned as the maker directs. Start every bolt by hand. Keep the underside open to the air, because the panel sheds its heat there.',
      scene: PANEL_FIXING_SCENE,
    },
    ...PANEL_CLOSING_STEPS,
  ],
  makerFigures: [...MAKER_FIGURES, 'Tilt for drainage, if any'],
};

export const FLAT_DUAL_GUIDE: Guide = {
  title: 'Dual flat panel',
  summary: ANTENNA_TYPES.flatDual.summary,
  tools: [...TOOLS, 'Tape measure and cable labels'],
  steps: [
    {
      title: 'Unpack and scan both',
      text: 'Rest each panel face up on its packing. Find which one is the primary, and scan its serial number first. Label both ends of each cable with its panel.',
      scene: PANEL_LABEL_SCENE,
    },
    {
      title: 'Set out the pair',
      text: 'Place the panels at one height and at the maker’s spacing, or on the maker’s shared frame. Neither may block the other’s sky.',
      scene: createPairScene(PANEL),
    },
    {
      title: 'Bolt each to its mount',
      text: 'Turn both heading marks as the maker directs, and start every bolt by hand. Fit the link cable if the model has one. Do the next two steps for each panel.',
      scene: PANEL_FIXING_SCENE,
    },
    ...PANEL_CLOSING_STEPS,
  ],
  makerFigures: [...MAKER_FIGURES, 'Spacing, direction and tilt of the pair'],
};
