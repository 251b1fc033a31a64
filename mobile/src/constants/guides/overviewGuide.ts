import type { Guide } from '../../types/guide.types';
import { OVERVIEW_SCENES } from '../drawings/scenes/overviewScenes';

export const OVERVIEW_GUIDE: Guide = {
  title: 'Installation overview',
  summary:
    'Every job has three steps: Prepare, Position and Commission. Boresight saves as you go, and needs no internet on site.',
  scene: OVERVIEW_SCENES.equipment,
  steps: [
    {
      title: 'Before you leave',
      text: 'While you have internet, sign in and save a current ephemeris file on this phone. Ask the operator to activate the terminal, and take the maker’s manual with you.',
    },
    {
      title: 'Survey before you drill',
      text: 'The satellites cross the sky from north to south and back, so the antenna needs open sky all round. Sweep the sky from each likely spot. Boresight estimates how much service each obstruction will cost.',
      scene: OVERVIEW_SCENES.skyView,
    },
    {
      title: 'Prepare',
      text: 'Acknowledge the safety measures. Choose the antenna, mount and connection box, and scan the serial number. Then assemble, earth and wire the equipment. Each choice has its own guide.',
    },
    {
      title: 'Connect',
      text: 'Switch the connection box on, join its Wi-Fi and tap Connect terminal on Home. If the phone says that this Wi-Fi has no internet, choose to stay connected.',
      scene: OVERVIEW_SCENES.wifiLink,
    },
    {
      title: 'Position',
      text: 'Record the blocked sectors, and prohibit transmission where people can be. Level the antenna with the live readings, measure its heading, and check for LTE interference.',
    },
    {
      title: 'Commission',
      text: 'Upload the ephemeris, which tells the terminal where the satellites are. Boresight then runs each check in turn. True north and service can each take several minutes.',
      scene: OVERVIEW_SCENES.satelliteLink,
    },
    {
      title: 'Close the ticket',
      text: 'Enter the site name, add photos and generate the PDF report. Register the warranty. Anything that needs internet waits on the phone and is sent later.',
    },
  ],
  makerFigures: [
    'Safe distance from a transmitting antenna',
    'Lowest elevation that the antenna tracks',
    'Levelling tolerance',
  ],
};
