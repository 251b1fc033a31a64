import { compact, uniq } from 'es-toolkit';
import { GUIDE_GROUPS, GUIDES } from '../../constants/guides/guides';
import { PALETTES } from '../../constants/palettes';
import { renderSvgMarkup } from '../drawing/svgMarkup';
import { listRemedies } from '../support/troubleshootingTree';
import { createCallout } from './annotations';
import { createBox } from './prisms';
import { renderScene } from './sceneRenderer';

function listGuideScenes(guide) {
  return compact([guide, ...guide.steps].map(({ scene }) => scene));
}

const SCENES = uniq(
  compact([
    ...Object.values(GUIDES).flatMap(listGuideScenes),
    ...listRemedies().map(({ scene }) => scene),
  ]),
);
const THUMBNAILS = Object.values(GUIDE_GROUPS).flatMap(({ entries }) =>
  entries.map(({ drawing }) => drawing),
);

// A browser ignores a malformed path, but the native parsers of react-native-svg throw.
test('no drawing has an empty path or a non-finite coordinate', () => {
  for (const drawing of [...SCENES.map((scene) => renderScene(scene)), ...THUMBNAILS]) {
    expect(renderSvgMarkup(drawing, PALETTES.night)).not.toMatch(/NaN|Infinity|undefined| d=""/);
  }
});

test.each(Object.entries(GUIDES))('guide %s is illustrated', (_guideId, guide) => {
  expect(listGuideScenes(guide)).not.toHaveLength(0);
});

test('a callout stays inside the drawing', () => {
  const parts = [
    createBox('steel', [0, 0, 0], [10, 10, 10]),
    createCallout('Label', [0, 0, 0], [900, -900]),
  ];
  const { shapes, width } = renderScene({ description: 'A box', parts });
  const label = shapes.findLast(({ kind }) => kind === 'rect');
  expect(label.y).toBeGreaterThan(0);
  expect(label.x + label.width).toBeLessThan(width);
});
