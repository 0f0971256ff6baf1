/*
 * react-native-web appends each Modal to the body in a div without attributes. Paint containment
 * makes that div the containing block of the modal's fixed content.
 */
.phone-screen,
.system-layer,
body > div:not([id], [class], :empty) {
  position: fixed;
  top: var(--screenY);
  left: var(--screenX);
  width: var(--screenWidth);
  height: var(--screenHeight);
  border-radius: var(--screenRadius);
  contain: paint;
}

body > div:not([id], [class]) {
  z-index: 1;
  pointer-events: none;
}

:where(body > div:not([id], [class]) > *) {
  pointer-events: auto;
}

.phone-screen {
  display: flex;
  flex-direction: column;
  background: var(--background);
  user-select: none;
}

.framed .phone-screen {
  box-shadow:
    0 0 0 9px #0b0b0d,
    0 0 0 11px #55524e,
    0 24px 60px 8px rgb(30 20 5 / 30%);
}

/* A phone has overlay scroll bars. */
:is(.phone-screen, body > div:not([id], [class])) * {
  scrollbar-width: none;
}

/* Large text. The browser never sees maxFontSizeMultiplier, so capped text scales in full. */
:is(.phone-screen, body > div:not([id], [class]))
  [dir]:not(input, textarea, [style*='ionicons'], [role='tablist'] *, [dir] [dir], .map-view *) {
  zoom: var(--fontScale);
}

:is(.phone-screen, body > div:not([id], [class])) :is(input, textarea) {
  font-size: calc(16px * var(--fontScale));
}

.camera-preview {
  position: absolute;
  width: 100%;
  height: 100%;
}

.system-layer {
  z-index: 2;
  color: var(--text);
  pointer-events: none;
}

.phone-screen:has([data-testid='camera-screen'], .camera-preview) + .system-layer,
body:has([aria-modal] [data-testid='content-panel']) .system-layer {
  color: white;
}

.status-bar {
  position: relative;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  height: var(--insetTop);
  font-size: 16px;
  font-weight: 600;
}

.status-bar > span {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 5px;
}

.camera-cutout {
  width: 104px;
  height: 30px;
  padding: 0;
  border: 0;
  border-radius: 15px;
  background: black;
  color: #ffc161;
  font: inherit;
  font-size: 12px;
}

button.camera-cutout {
  cursor: pointer;
  pointer-events: auto;
}

.home-indicator {
  position: absolute;
  inset: auto 33% 7px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.handoff-banner {
  position: absolute;
  inset: var(--insetTop) 12px auto;
  padding: 12px 16px;
  border-radius: 20px;
  background: black;
  color: white;
  overflow-wrap: anywhere;
  visibility: hidden;
  animation: show-banner 5s;
}

@keyframes show-banner {
  from,
  to {
    visibility: visible;
  }
}

.system-scrim {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--scrim);
  pointer-events: auto;
}

.system-alert {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  width: 240px;
  padding: 16px;
  border-radius: 28px;
  background: var(--surface);
  color: var(--text);
  font-size: 16px;
  font-weight: 600;
}

.system-alert p {
  width: 100%;
  margin: 6px 8px 10px;
}

.system-alert button {
  flex: 1;
  height: 44px;
  border: 0;
  border-radius: 22px;
  background: var(--control);
  color: var(--info);
  font: inherit;
  cursor: pointer;
}
