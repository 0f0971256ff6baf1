import { use } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';
import { PaletteContext } from '@/contexts/AppearanceContext';

export function usePalette(): Theme {
  return use(PaletteContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once for each theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheetsByTheme = new Map<Theme, Styles>();
  function getSheet(theme: Theme): Styles {
    const sheet = sheetsByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    sheetsByTheme.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return getSheet(usePalette());
  };
}
