import {
  CAPTION_DURATION_S,
  VIDEO_GUIDES,
  VIDEO_SIZE,
} from '@boresight/mobile/src/constants/guides/videoGuides';
import { listKeys } from '@boresight/mobile/src/domain/objectKeys';
import type { VideoId } from '@boresight/mobile/src/types/guide.types';
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { runAppSession, type AppSession } from '../../test/e2e/support/appSession';
import { connectTerminal } from '../../test/e2e/support/terminalFlow';
import { reportFailure, requireCommand } from '../processes/prerequisites';
import { resolveProjectPath } from '../processes/projectPaths';
import { COMMISSION_STORYBOARD } from './commissionStoryboard';
import { printManual } from './manual';
import { POSITION_STORYBOARD } from './positionStoryboard';
import { PREPARE_STORYBOARD } from './prepareStoryboard';
import { ShotRecorder, type Shot } from './shotRecorder';
import { encodeVideo, type Still } from './videoEncoder';
import { renderVideoFrame } from './videoFrame';

const OUTPUT_DIRECTORY = 'mobile/assets/guides';
const PIXEL_RATIO = 2;
const APP_VIEWPORT = { width: 390, height: 640 };

const STORYBOARDS: Record<VideoId, Record<string, Shot>> = {
  prepare: PREPARE_STORYBOARD,
  position: POSITION_STORYBOARD,
  commission: COMMISSION_STORYBOARD,
};

async function recordStills(videoId: VideoId, session: AppSession): Promise<Still[]> {
  const storyboard = STORYBOARDS[videoId];
  assert.deepEqual(Object.keys(storyboard), Object.keys(VIDEO_GUIDES[videoId].captions));
  const framePage = await session.browser.newPage({
    viewport: VIDEO_SIZE,
    deviceScaleFactor: PIXEL_RATIO,
  });
  const stills: Still[] = [];
  for (const [captionIndex, recordShot] of Object.values(storyboard).entries()) {
    const recorder = new ShotRecorder(session.page);
    await recordShot(recorder, session);
    for (const picture of recorder.pictures) {
      await framePage.setContent(renderVideoFrame(videoId, captionIndex, picture));
      stills.push({
        png: await framePage.screenshot(),
        durationS: CAPTION_DURATION_S / recorder.pictures.length,
      });
    }
  }
  await framePage.close();
  return stills;
}

async function writeMediaFiles(session: AppSession): Promise<void> {
  await writeFile(
    resolveProjectPath(OUTPUT_DIRECTORY, 'manual.pdf'),
    await printManual(session.browser),
  );
  await session.app.launchSignedIn();
  await connectTerminal(session.page);
  for (const videoId of listKeys(STORYBOARDS)) {
    await encodeVideo(
      await recordStills(videoId, session),
      resolveProjectPath(OUTPUT_DIRECTORY, `${videoId}.mp4`),
    );
  }
}

async function buildMedia(): Promise<void> {
  requireCommand('ffmpeg', '-version', 'Install a build that includes libx264.');
  await runAppSession(writeMediaFiles, { viewport: APP_VIEWPORT, deviceScaleFactor: PIXEL_RATIO });
  console.log(`Wrote the manual and the videos to ${OUTPUT_DIRECTORY}`);
}

buildMedia().catch(reportFailure);
