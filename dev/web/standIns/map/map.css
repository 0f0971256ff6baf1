.map-view,
.map-view > div {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map-view canvas {
  outline: none;
}

.map-view .maplibregl-marker:has(> [role='img']) {
  pointer-events: none;
}

.map-view .maplibregl-marker > * {
  display: flex;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
