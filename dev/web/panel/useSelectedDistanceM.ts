import { computeDistanceM } from '@thenabouts/domain';
import { useStore } from 'zustand';

import { observedAppStore } from '../simulator/appObserver';
import { settingsStore } from '../simulator/settingsStore';

/** The simulated phone's distance from the selected memory; null without a selection. */
export function useSelectedDistanceM(): number | null {
  const selectedMemory = useStore(observedAppStore, (app) => app.selectedMemory);
  const position = useStore(settingsStore, (settings) => settings.position);
  return selectedMemory && computeDistanceM(position, selectedMemory);
}
