import type { PropsWithChildren } from 'react';

import { themes } from '@/constants/theme';
import { PaletteContext } from '@/contexts/AppearanceContext';

/** Gives its children the always-dark heads-up palette. */
export function HudScope({ children }: PropsWithChildren) {
  return <PaletteContext value={themes.hud}>{children}</PaletteContext>;
}
