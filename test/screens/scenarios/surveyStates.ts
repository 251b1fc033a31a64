import { EAST_WALL, startSurvey, typeSector } from '../../e2e/support/skyFlow';
import { fillFields, pressButtons, selectOption } from '../support/actions';
import type { ScreenState } from '../support/scenario';

const NORTH_WALL = { azStartDeg: 310, azEndDeg: 50, elMaxDeg: 55 };

export const SURVEY_STATES: ScreenState[] = [
  {
    id: 'Surveys.empty',
    reach: async ({ app, page }) => {
      await app.launchSignedIn();
      await pressButtons(page, 'Sky surveys');
    },
    expectedText: 'No surveys yet',
  },
  { id: 'Survey.empty', reach: ({ page }) => startSurvey(page), expectedText: 'The sky is clear' },
  {
    id: 'Sweep.noSensors',
    reach: async ({ app, page }) => {
      await app.setDevice({ hasSensors: false });
      await pressButtons(page, 'Sweep the sky');
    },
    expectedText: 'No motion sensors',
  },
  {
    id: 'Sweep.trace',
    reach: async ({ app, page }) => {
      await pressButtons(page, 'Back');
      await app.setDevice({ hasSensors: true });
      await pressButtons(page, 'Sweep the sky');
    },
    expectedText: 'Hold to trace',
  },
  {
    id: 'Sweep.trueNorthSheet',
    reach: ({ page }) => pressButtons(page, 'True north help'),
    expectedText: 'Sight the landmark',
  },
  {
    id: 'Sweep.sighting',
    reach: async ({ page }) => {
      await fillFields(page, { 'True bearing of a landmark': '40' });
      await pressButtons(page, 'Sight the landmark');
    },
    expectedText: 'Put the crosshair',
  },
  {
    id: 'Sweep.edges',
    reach: async ({ page }) => {
      await pressButtons(page, 'Correct compass');
      await selectOption(page, 'Mark edges');
    },
    expectedText: 'Mark left edge',
  },
  {
    id: 'Survey.renameSheet',
    reach: ({ page }) => pressButtons(page, 'Back', 'Rename spot'),
    expectedText: /^Name$/,
  },
  {
    id: 'Survey.full',
    reach: async ({ page }) => {
      await fillFields(page, { Name: 'Garage roof, by the chimney' });
      await pressButtons(page, 'Save');
      await typeSector(page, EAST_WALL);
    },
    expectedText: 'Poor spot',
  },
  {
    id: 'Surveys.full',
    reach: async ({ page }) => {
      await pressButtons(page, 'Done');
      await startSurvey(page);
      await typeSector(page, NORTH_WALL);
      await pressButtons(page, 'The rest is clear', 'Done');
    },
    expectedText: /^Compare spots$/,
  },
  {
    id: 'CompareSurveys.full',
    reach: ({ page }) => pressButtons(page, 'Compare spots'),
    expectedText: 'Best:',
  },
];
