import type { Unsubscribe } from '@/models/device';

import { takeStep, turnCamera } from './movement';

const KEY_TURN_DEG = 5;
const KEY_STEP_M = 3;
const DRAG_DEG_PER_PX = 0.25;

const KEY_ACTIONS: Record<string, () => void> = {
  ArrowLeft: () => turnCamera(-KEY_TURN_DEG, 0),
  ArrowRight: () => turnCamera(KEY_TURN_DEG, 0),
  ArrowUp: () => turnCamera(0, KEY_TURN_DEG),
  ArrowDown: () => turnCamera(0, -KEY_TURN_DEG),
  KeyW: () => takeStep(0, KEY_STEP_M),
  KeyD: () => takeStep(90, KEY_STEP_M),
  KeyS: () => takeStep(180, KEY_STEP_M),
  KeyA: () => takeStep(270, KEY_STEP_M),
};

const KEY_CONSUMERS = 'input:not([type=checkbox]), textarea, select, video, [role=slider]';
const DRAG_CONSUMERS = 'button, [role=button], [role=slider], [data-testid=content-panel]';

function handleKeyDown(event: KeyboardEvent) {
  const runAction = KEY_ACTIONS[event.code];
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  if (!runAction || hasModifier || (event.target as Element).closest(KEY_CONSUMERS)) return;
  event.preventDefault();
  runAction();
}

/** Turns the camera by `degreesPerPx` to the right and down until the pointer is released. */
export function startTurnDrag(start: PointerEvent, degreesPerPx: number): void {
  const dragEnd = new AbortController();
  const options = { signal: dragEnd.signal, capture: true };
  let previous = start;
  const handleMove = (event: PointerEvent) => {
    turnCamera(
      (event.clientX - previous.clientX) * degreesPerPx,
      (previous.clientY - event.clientY) * degreesPerPx,
    );
    previous = event;
  };
  window.addEventListener('pointermove', handleMove, options);
  window.addEventListener('pointerup', () => dragEnd.abort(), options);
  window.addEventListener('pointercancel', () => dragEnd.abort(), options);
}

// The heads-up display covers the camera image, so the image itself receives no pointer events.
function handlePointerDown(event: PointerEvent) {
  const target = event.target as Element;
  if (target.closest('.phone-screen:has(.camera-preview)') && !target.closest(DRAG_CONSUMERS)) {
    startTurnDrag(event, -DRAG_DEG_PER_PX);
  }
}

/** The arrow keys and a drag on the camera image turn the phone; W, A, S and D move it. */
export function watchInputControls(): Unsubscribe {
  const controller = new AbortController();
  const options = { signal: controller.signal, capture: true };
  window.addEventListener('keydown', handleKeyDown, options);
  window.addEventListener('pointerdown', handlePointerDown, options);
  return () => controller.abort();
}
