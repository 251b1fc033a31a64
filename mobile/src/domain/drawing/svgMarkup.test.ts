import { PALETTES } from '../../constants/palettes';
import { renderSvgMarkup } from './svgMarkup';

function renderShape(shape) {
  return renderSvgMarkup(
    { width: 10, height: 10, description: 'Test', shapes: [shape] },
    PALETTES.night,
  );
}

test('resolves colour roles and hyphenates attribute names', () => {
  expect(renderShape({ kind: 'path', d: 'M0 0', stroke: 'good', strokeWidth: 2 })).toContain(
    `<path d="M0 0" stroke="${PALETTES.night.good}" stroke-width="2" fill="none"`,
  );
});

test('prints markup in a label as text', () => {
  expect(renderShape({ kind: 'text', x: 0, y: 0, fontSize: 9, text: '<b>&' })).toContain(
    '>&lt;b&gt;&amp;</text>',
  );
});
