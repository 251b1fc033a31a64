import type { Guide } from '../../types/guide.types';
import { MOUNT_TYPES } from '../catalogues/mountTypes';
import { INSTALLED_MOUNT_SCENES, MOUNT_ASSEMBLY_SCENES } from '../drawings/scenes/mountScenes';

export const NON_PENETRATING_MOUNT_GUIDE: Guide = {
  title: 'Non-penetrating mount',
  summary: MOUNT_TYPES.nonPenetrating.summary,
  scene: INSTALLED_MOUNT_SCENES.nonPenetrating,
  suitability: [
    'The roof is flat and must not be drilled',
    'The owner confirms that it can carry the ballast',
  ],
  tools: [
    'Broom and protective mat',
    'Ballast blocks',
    'Spanners and torque wrench',
    'Spirit level',
  ],
  steps: [
    {
      title: 'Lay the mat',
      text: 'Choose a spot away from edges, drains and hot vents. Sweep off grit that could cut the roof, then lay the mat under the whole frame.',
    },
    {
      title: 'Build the frame',
      text: 'Bolt the frame, mast and braces together loosely. Set the mast upright in two directions, then tighten.',
    },
    {
      title: 'Add the ballast',
      text: 'Use the weight that the mount’s maker gives for this antenna, height and wind zone. Spread it evenly, and secure the blocks to the frame.',
      warning: 'Load all the ballast before the antenna goes on.',
      scene: MOUNT_ASSEMBLY_SCENES.nonPenetrating,
    },
    {
      title: 'Tether and earth',
      text: 'Run a safety line to the building’s structure, and bond the frame to earth. Check the mast again, because the mat settles under load.',
    },
  ],
  makerFigures: ['Ballast for the site’s wind zone', 'Steepest roof slope', 'Bolt torque'],
};

export const POLE_MOUNT_GUIDE: Guide = {
  title: 'Pole mount',
  summary: MOUNT_TYPES.pole.summary,
  scene: INSTALLED_MOUNT_SCENES.pole,
  suitability: [
    'A sound steel pole or tower leg is already there',
    'Extra height clears a parapet or a tree',
  ],
  tools: [
    'Tape measure',
    'Clamps for the pole’s diameter',
    'Spanners and torque wrench',
    'Spirit level',
  ],
  steps: [
    {
      title: 'Check the pole',
      text: 'Measure its diameter, and look for rust at its foot. Push it hard. If it sways or twists, brace it or choose another mount.',
      warning: 'Never use a pole that carries power lines.',
    },
    {
      title: 'Clamp the mast',
      text: 'Fit the two clamps as far apart as the mast allows. The top plate must stand above the pole, so that the pole blocks no sky.',
    },
    {
      title: 'Set it upright',
      text: 'Hold the spirit level against the front, then the side. Tighten the nuts a little at a time, in turn, and check again.',
      scene: MOUNT_ASSEMBLY_SCENES.pole,
    },
    {
      title: 'Earth and mark',
      text: 'Bond the mast to earth on bare metal. Draw a line across each clamp and the pole, so that a later visit shows any slip.',
    },
  ],
  makerFigures: ['Pole diameter and wall thickness', 'Longest unsupported mast', 'Clamp torque'],
};

export const WALL_MOUNT_GUIDE: Guide = {
  title: 'Wall mount',
  summary: MOUNT_TYPES.wall.summary,
  scene: INSTALLED_MOUNT_SCENES.wall,
  suitability: [
    'The wall is solid brick or concrete',
    'The mast can lift the antenna above the roof line',
  ],
  tools: [
    'Cable and pipe detector',
    'Hammer drill and eye protection',
    'Anchors and sealant',
    'Torque wrench and spirit level',
  ],
  steps: [
    {
      title: 'Survey first',
      text: 'A wall can hide half the sky. Sweep the sky from where the antenna will be, and make sure that it clears the eaves and the ridge.',
    },
    {
      title: 'Mark and drill',
      text: 'Mark both brackets on one upright line, well away from the wall’s top and corners. Drill into brick, not mortar, and blow the holes clean.',
      warning: 'Scan for cables and pipes first. Never fix to cladding or a chimney.',
      scene: MOUNT_ASSEMBLY_SCENES.wall,
    },
    {
      title: 'Fix the brackets',
      text: 'Set the anchors and seal around them. Let resin anchors cure fully before you load them.',
    },
    {
      title: 'Fit the mast',
      text: 'Set it upright in two directions, tighten both clamps, and bond it to earth. It must not touch the gutter.',
    },
  ],
  makerFigures: [
    'Anchor type, depth and torque',
    'Distance between the brackets',
    'Longest mast above the top bracket',
  ],
};

export const GROUND_MOUNT_GUIDE: Guide = {
  title: 'Ground mount',
  summary: MOUNT_TYPES.ground.summary,
  scene: INSTALLED_MOUNT_SCENES.ground,
  suitability: [
    'There is open land, clear of trees and buildings',
    'People and animals can be fenced out',
  ],
  tools: [
    'Buried cable locator',
    'Spade, concrete and anchor studs',
    'Cable duct',
    'Torque wrench and spirit level',
  ],
  steps: [
    {
      title: 'Choose the spot',
      text: 'Stay within the cable’s reach, and above flood water and snow drifts. Allow for trees to grow.',
      warning: 'Locate buried cables and pipes before you dig.',
    },
    {
      title: 'Cast the base',
      text: 'Dig to firm ground below the frost line. Set the studs with a template, lay the duct, and let the concrete cure fully.',
    },
    {
      title: 'Stand the post',
      text: 'Lower it onto the levelling nuts. Turn them until the post is upright in two directions, then tighten the top nuts.',
      scene: MOUNT_ASSEMBLY_SCENES.ground,
    },
    {
      title: 'Earth and fence',
      text: 'Bond the post to earth, and seal both ends of the duct. Put up a fence and a warning sign at the maker’s safe distance.',
    },
  ],
  makerFigures: [
    'Size of the base',
    'Stud size and torque',
    'Longest cable',
    'Safe distance from a transmitting antenna',
  ],
};

export const VEHICLE_MOUNT_GUIDE: Guide = {
  title: 'Vehicle or vessel mount',
  summary: MOUNT_TYPES.vehicle.summary,
  scene: INSTALLED_MOUNT_SCENES.vehicle,
  suitability: [
    'The terminal and its service plan allow use in motion',
    'The roof bars or deck can carry the moving load',
  ],
  tools: [
    'Adapter plate or deck pedestal',
    'Locking nuts and thread lock',
    'Cable gland and sealant',
    'Torque wrench',
  ],
  steps: [
    {
      title: 'Choose the spot',
      text: 'Park on level ground, or work in calm water. Go high and near the centre line, clear of exhausts and other antennas.',
      warning: 'On a vessel, have the radar switched off, and mount outside its beam.',
    },
    {
      title: 'Fix the plate',
      text: 'Bolt it to the roof bars or to structure, never to sheet metal alone. Use locking nuts, and put isolating washers between unlike metals.',
    },
    {
      title: 'Face it forward',
      text: 'Line the antenna’s heading mark up with the front or the bow, unless the maker directs otherwise. Tighten the bolts crosswise.',
      scene: MOUNT_ASSEMBLY_SCENES.vehicle,
    },
    {
      title: 'Seal and bond',
      text: 'Take the cable in through a gland, and bond the mount to the chassis or the vessel’s bonding system. Tell the driver the new height. Check the bolts after the first trip.',
    },
  ],
  makerFigures: [
    'Moving load of the roof bars or deck',
    'Distance from radar and other antennas',
    'Bolt torque',
  ],
};
