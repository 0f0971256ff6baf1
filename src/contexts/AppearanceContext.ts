import { createContext } from 'react';

import { themes, type Palette } from '@/constants/theme';

/** `<App>` provides the system's scheme; a heads-up surface overrides it with `themes.hud`. */
export const PaletteContext = createContext<Palette>(themes.light);

/** The largest font scale of the text below it. Undefined means no cap. */
export const FontScaleCapContext = createContext<number | undefined>(undefined);
