import { createContext, useContext } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { PALETTES } from './constants/palettes';
import type { Palette, ThemeName } from './types/theme.types';

/** Multiples of the 4-point grid. */
export const SPACE = { x1: 4, x2: 8, x3: 12, x4: 16, x5: 20, x6: 24 } as const;

export const RADIUS = { control: 10, group: 12, card: 16, sheet: 20, round: 999 } as const;

/** Sized for gloves. */
export const TARGET_SIZE = { standard: 48, primary: 56 } as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
export const MAX_CONTENT_WIDTH = { oneColumn: 600, twoColumns: 1040 } as const;

const WIDTH_BREAKPOINTS = { regular: 320, wide: 700 } as const;

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const TEXT_STYLES = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 14, lineHeight: 19 },
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  mono: { fontSize: 16, lineHeight: 22, fontFamily: MONOSPACE_FONT },
  monoSmall: { fontSize: 13, lineHeight: 18, fontWeight: '700', fontFamily: MONOSPACE_FONT },
  reading: { fontSize: 26, lineHeight: 32, fontWeight: '700', fontFamily: MONOSPACE_FONT },
} as const satisfies Record<string, TextStyle>;

export const ThemeContext = createContext<ThemeName>('daylight');

export function usePalette(): Palette {
  return PALETTES[useContext(ThemeContext)];
}

/** Builds a style sheet for each theme once, and returns the hook that selects between them. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByTheme: Record<ThemeName, Styles> = {
    daylight: StyleSheet.create(createStyles(PALETTES.daylight)),
    night: StyleSheet.create(createStyles(PALETTES.night)),
  };
  return function useStyles() {
    return stylesByTheme[useContext(ThemeContext)];
  };
}

/** Large text counts as a narrower window, so layouts drop columns instead of clipping. */
export function useWidthBand(): 'narrow' | 'regular' | 'wide' {
  const { width, fontScale } = useWindowDimensions();
  const effectiveWidth = width / Math.max(fontScale, 1);
  if (effectiveWidth >= WIDTH_BREAKPOINTS.wide) {
    return 'wide';
  }
  return effectiveWidth >= WIDTH_BREAKPOINTS.regular ? 'regular' : 'narrow';
}

/** True for large text on a phone. Decoration then gives its room to the text. */
export function useIsNarrow(): boolean {
  return useWidthBand() === 'narrow';
}

export function useListColumnCount(): number {
  return useWidthBand() === 'wide' ? 2 : 1;
}
