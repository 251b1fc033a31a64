import type { Guide } from '../../types/guide.types';
import { SAFETY_SCENES } from '../drawings/scenes/safetyScenes';

export const SAFETY_GUIDE: Guide = {
  title: 'Working safely',
  summary:
    'Walk the site and look for these six hazards before you unload. Local law, site rules and the maker’s manual come before this guide.',
  steps: [
    {
      title: 'Height',
      text: 'Stand the ladder on firm ground, tie it, and let it rise past the edge. Work behind a guard rail, or clip your harness to a tested anchor. Keep a second person on site who knows how to get you down.',
      warning: 'Treat skylights and sheet roofs as fragile. Never step on them.',
      scene: SAFETY_SCENES.height,
    },
    {
      title: 'Power lines',
      text: 'Look up before you move a ladder or mast, and carry it level. Choose a spot where nothing can reach a line, even if it falls. Scan for hidden cables before you drill or dig.',
      warning:
        'Current can jump a gap. If anything touches a line, keep everyone away and call the emergency services.',
      scene: SAFETY_SCENES.powerLines,
    },
    {
      title: 'Radio exposure',
      text: 'A powered terminal can transmit at any time, and its beam moves across the sky. Unplug it before anyone comes within the maker’s safe distance. Where the beam could reach a balcony or walkway, add a sector and prohibit transmission.',
      warning: 'A zone that is only saved on the phone protects nobody.',
      scene: SAFETY_SCENES.radioExposure,
    },
    {
      title: 'Weather',
      text: 'Check the forecast. An antenna catches wind like a sail, so do not lift it in gusts. Stay off wet or icy roofs. In heat, take water and rest in the shade.',
      warning: 'If you hear thunder, come down at once and keep away from the mast and cables.',
      scene: SAFETY_SCENES.weather,
    },
    {
      title: 'Lifting',
      text: 'Read the weight on the carton, and lift with two people or a hoist. Hold the base or the lifting points. Raise equipment on a rope instead of carrying it up a ladder.',
      warning: 'Fence off the ground below. Nobody stands under a load.',
      scene: SAFETY_SCENES.lifting,
    },
    {
      title: 'Earthing',
      text: 'Bond the antenna and the mount to the building’s earth with a short, straight conductor. Fit a surge protector where the cable enters. Connect the earth first, and remove it last.',
      warning:
        'Never earth to a gas pipe. Have an electrician bond any new electrode to the building’s earth.',
      scene: SAFETY_SCENES.earthing,
    },
  ],
  makerFigures: [
    'Safe distance from a transmitting antenna',
    'Weight and lifting points',
    'Highest wind speed for installation',
    'Size of the earth conductor',
  ],
};
