import fc from 'fast-check';
import { WIDGET_IDS } from '../../types/widget.types';
import { moveItem, resolveWidgetPrefs } from './widgetLayout';

test('a widget that the saved layout lacks appears last, switched on', () => {
  const savedPrefs = WIDGET_IDS.slice(1).map((widget) => ({ widget, visible: false }));

  expect(resolveWidgetPrefs(savedPrefs)).toEqual([
    ...savedPrefs,
    { widget: 'sinr', visible: true },
  ]);
});

test('any saved layout resolves to each known widget once', () => {
  const pref = fc.record({
    widget: fc.constantFrom(...WIDGET_IDS, 'retired'),
    visible: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(pref), (savedPrefs) => {
      const widgetIds = resolveWidgetPrefs(savedPrefs).map(({ widget }) => widget);
      expect(widgetIds.sort()).toEqual([...WIDGET_IDS].sort());
    }),
  );
});

test.each([
  [2, 0, 'cab'],
  [0, 1, 'bac'],
  [0, -1, 'abc'],
  [2, 3, 'abc'],
])('moving index %i to %i gives %s', (fromIndex, toIndex, expected) => {
  expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
});
