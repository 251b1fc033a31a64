import { groupParts, placePart } from '../../domain/illustration/groups';
import type { VideoGuide, VideoId } from '../../types/guide.types';
import { createPedestal, PANEL, RADOME, SATELLITE } from '../drawings/models/antennas';
import { createInstaller, TREE } from '../drawings/models/site';

export const CAPTION_DURATION_S = 5;

/** The layout size of a frame. The files have twice as many pixels in each direction. */
export const VIDEO_SIZE = { width: 360, height: 560 };

// The captions are burnt into the files: run `npm run media` after a change.
export const VIDEO_GUIDES = {
  prepare: {
    title: 'Step 1: Prepare',
    summary: 'Safety, antenna, mount and box',
    thumbnail: groupParts(
      placePart(createInstaller(), [-34, 0, 0]),
      placePart(createPedestal(14, RADOME), [24, 0, 0], 0.85),
    ),
    captions: {
      equipment:
        'A terminal is an antenna, a mount and a connection box. Your phone joins its Wi-Fi.',
      hazards: 'Walk the site first. Tie the ladder, clip on, and look for power lines.',
      safety: 'Start a new installation, and confirm that you have checked each hazard.',
      antenna: 'Choose the antenna. A connected terminal fills in what it knows.',
      mount: 'Choose the mount. Each choice has its own guide.',
      serial: 'Scan the label, and confirm the serial number. You can also type it.',
      assembly: 'Bolt the antenna down and earth it. Seal the plug, and leave a drip loop.',
      box: 'Choose the connection box, and wire it with the power off.',
    },
  },
  position: {
    title: 'Step 2: Position',
    summary: 'Survey the sky, then level',
    thumbnail: groupParts(
      placePart(TREE, [26, -10, 0]),
      placePart(createPedestal(30, PANEL), [-28, 16, 0], 0.7),
    ),
    captions: {
      sky: 'The antenna needs open sky all round. Survey the spot before you drill.',
      preSetup: 'Check the mount height, and enter the antenna’s heading.',
      sweep: 'With the terminal off, stand where the antenna goes and trace the skyline.',
      sectors: 'Or type each obstruction as a sector. Boresight estimates what it will cost.',
      zones: 'Prohibit transmission if people can be in those sectors. Then save.',
      mast: 'Set the mast upright. Unplug the terminal whenever you work on it.',
      alignment: 'Correct the tilt as the live reading says, until it is within tolerance.',
      interference: 'Last, check that no mobile mast interferes.',
    },
  },
  commission: {
    title: 'Step 3: Commission',
    summary: 'Ephemeris, checks and report',
    thumbnail: SATELLITE,
    captions: {
      ephemeris:
        'The ephemeris tells the terminal where the satellites are. Get it before you set out.',
      upload: 'Choose the file, check its age, and upload it.',
      failure: 'The checks run by themselves. If one fails, fix the cause and tap Retry.',
      checks: 'True north and service can each take several minutes. Keep the antenna still.',
      online: 'When every check has passed, the terminal is in service.',
      report: 'Only the site name is required. Add your photos, then generate the PDF.',
      pdf: 'The report is made on the phone. Share it to close the ticket.',
    },
  },
} satisfies Record<VideoId, VideoGuide>;

export function listCaptions(videoId: VideoId): string[] {
  return Object.values(VIDEO_GUIDES[videoId].captions);
}
