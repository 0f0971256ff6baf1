import { use } from 'react';
import { StyleSheet } from 'react-native';

import type { Palette } from '@/constants/theme';
import { PaletteContext } from '@/contexts/AppearanceContext';

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once for each theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Palette) => Styles,
): () => Styles {
  const sheetsByTheme = new Map<Palette, Styles>();
  function getSheet(theme: Palette): Styles {
    const sheet = sheetsByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    sheetsByTheme.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return getSheet(usePalette());
  };
}
