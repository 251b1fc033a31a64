import { sumBy } from 'es-toolkit';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export interface Still {
  png: Buffer;
  durationS: number;
}

// Blending 5 frames a second up to 25 turns each cut into a 0.2 s cross-fade.
const VIDEO_FILTER = 'scale=out_color_matrix=bt709,format=yuv420p,fps=5,framerate=fps=25:flags=0';

// H.264 Main profile with 4:2:0 chroma plays on every supported phone.
const ENCODER_OPTIONS =
  '-c:v libx264 -profile:v main -preset veryfast -crf 27 -colorspace bt709 -movflags +faststart';

export async function encodeVideo(stills: Still[], outputPath: string): Promise<void> {
  const stillDirectory = await mkdtemp(path.join(tmpdir(), 'boresight-video-'));
  try {
    await Promise.all(
      stills.map(({ png }, index) => writeFile(path.join(stillDirectory, `${index}.png`), png)),
    );
    const entries = stills.map(
      ({ durationS }, index) => `file ${index}.png\nduration ${durationS}`,
    );
    // The concat demuxer ignores the duration of its last entry, so that still is listed twice.
    entries.push(`file ${stills.length - 1}.png`);
    const playlistPath = path.join(stillDirectory, 'playlist.txt');
    await writeFile(playlistPath, entries.join('\n'));
    const totalDurationS = sumBy(stills, ({ durationS }) => durationS);
    const inputArgs = ['-y', '-loglevel', 'error', '-f', 'concat', '-i', playlistPath];
    const outputArgs = [
      '-vf',
      VIDEO_FILTER,
      '-t',
      totalDurationS.toFixed(2),
      ...ENCODER_OPTIONS.split(' '),
    ];
    await promisify(execFile)('ffmpeg', [...inputArgs, ...outputArgs, outputPath]);
  } finally {
    await rm(stillDirectory, { recursive: true });
  }
}
