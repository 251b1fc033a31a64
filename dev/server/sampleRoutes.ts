import type { Browser } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import express, { type Router } from 'express';
import { DEV_API_PATHS, getSamplePath, type SampleFile } from '../devApi';
import { createEphemerisSample } from '../samples/ephemerisSample';
import { LOG_SAMPLES } from '../samples/logSamples';
import { PHOTO_SCENES, renderPhotoSample } from '../samples/photoSamples';

type GetBrowser = () => Promise<Browser>;

interface Sample extends SampleFile {
  createContent(getBrowser: GetBrowser): string | Promise<Buffer>;
}

const SAMPLES: Sample[] = [
  {
    name: 'ltef.csv',
    description: 'Ephemeris, issued today',
    kind: 'document',
    createContent: () => createEphemerisSample(Date.now()),
  },
  {
    name: 'ltef-old.csv',
    description: 'Ephemeris, 45 days old',
    kind: 'document',
    createContent: () => createEphemerisSample(subDays(Date.now(), 45).getTime()),
  },
  ...LOG_SAMPLES.map(({ createText, ...log }): Sample => ({
    ...log,
    kind: 'document',
    createContent: () => createText(Date.now()),
  })),
  ...PHOTO_SCENES.map(({ shapes, ...photo }): Sample => ({
    ...photo,
    kind: 'photo',
    createContent: async (getBrowser) => renderPhotoSample(await getBrowser(), shapes),
  })),
];

export function createSampleRouter(getBrowser: GetBrowser): Router {
  const router = express.Router().get(DEV_API_PATHS.samples, (_, response) => {
    response.json(SAMPLES);
  });
  for (const sample of SAMPLES) {
    router.get(getSamplePath(sample), async (_, response) => {
      response.type(sample.name).send(await sample.createContent(getBrowser));
    });
  }
  return router;
}
