import { Dimensions } from 'react-native';
import { useDeviceStore } from './deviceStore';

const FONT_SCALE_VARIABLE = '--font-scale';

/** Icons and chart labels are not sized by style sheets, so they keep their size as on a phone. */
function makeTextRulesScalable(): void {
  const rules = Array.from(document.styleSheets).flatMap(({ cssRules }) => Array.from(cssRules));
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) {
        style.setProperty(property, `calc(${value} * var(${FONT_SCALE_VARIABLE}))`);
      }
    }
  }
}

function applyFontScale(fontScale: number): void {
  makeTextRulesScalable();
  document.documentElement.style.setProperty(FONT_SCALE_VARIABLE, String(fontScale));
  // Makes `Dimensions` notify its listeners.
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** Scales text by the `fontScale` setting, and reports that value through `Dimensions`. */
export function simulateTextSize(): void {
  // This listener precedes the app's, which receive the same object.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = useDeviceStore.getState().fontScale;
  });
  useDeviceStore.subscribe(({ fontScale }, previous) => {
    if (fontScale !== previous.fontScale) {
      applyFontScale(fontScale);
    }
  });
  const { fontScale } = useDeviceStore.getState();
  if (fontScale !== Dimensions.get('window').fontScale) {
    applyFontScale(fontScale);
  }
}
