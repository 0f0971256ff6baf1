import { useStore } from 'zustand';

import type { Palette } from '@/constants/theme';

import { settingsStore } from '../simulator/settingsStore';
import type { PhoneLayout } from './phoneLayout';

const FRAMED_SCREEN_RADIUS = 46;

/** Publishes the theme and the layout as CSS variables on the root, where modals see them too. */
export function PageVariables({ theme, layout }: { theme: Palette; layout: PhoneLayout }) {
  const fontScale = useStore(settingsStore, (settings) => settings.fontScale);
  const { screen, insets, panel, isFramed } = layout;
  const lengths = {
    screenX: screen.x,
    screenY: screen.y,
    screenWidth: screen.width,
    screenHeight: screen.height,
    screenRadius: isFramed ? FRAMED_SCREEN_RADIUS : 0,
    insetTop: insets.top,
    panelX: panel.x,
    panelWidth: panel.width,
  };
  const declarations = [
    `--fontScale: ${fontScale}`,
    ...Object.entries(theme.colors).map(([name, color]) => `--${name}: ${color}`),
    ...Object.entries(lengths).map(([name, length]) => `--${name}: ${length}px`),
  ];
  return <style>{`:root { ${declarations.join('; ')} }`}</style>;
}
