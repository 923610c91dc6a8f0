.builder {
  display: grid;
  grid-template: auto minmax(160px, 1fr) / 360px 1fr;
  height: calc(100dvh - var(--header-height));
}

.builder-panel {
  padding: 20px 16px;
}

.route-library {
  gap: 20px;
  overflow-y: auto;
  border-top: 1px solid var(--hairline);
}

.route-library .button {
  padding: 0 12px;
}

.route-totals {
  display: grid;
  grid-template-columns: 1fr 1fr;
  margin-bottom: 8px;
}

.builder-map,
.map-overlay {
  grid-area: 1 / 2 / span 2;
}

.builder-map.leaflet-container {
  z-index: 0;
  background: var(--ground);
  font: inherit;
  outline-offset: -2px;
  cursor: crosshair;
}

/* Marks where the Enter key adds a point. */
.builder-map:focus-visible:not([data-pointer-input])::after {
  position: absolute;
  inset: 0;
  z-index: 700;
  width: 20px;
  height: 20px;
  margin: auto;
  border: 2px solid var(--text);
  border-radius: 50%;
  content: '';
  pointer-events: none;
}

.map-grid {
  background:
    linear-gradient(var(--contour) 1px, transparent 0) 0 0 / 64px 64px,
    linear-gradient(90deg, var(--contour) 1px, transparent 0) 0 0 / 64px 64px;
}

.map-overlay {
  z-index: 1;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  min-width: 0;
  padding: 10px 10px 32px;
  pointer-events: none;
}

.map-tools {
  display: flex;
  gap: 6px;
}

.map-tools .button {
  min-height: 44px;
  pointer-events: auto;
}

.map-tools .button:not(.button-round) {
  padding: 0 12px;
}

.map-hint {
  align-self: center;
  padding: 6px 12px;
  border-radius: var(--radius-pill);
  background: var(--canvas);
  text-align: center;
}

.builder-map .route-handle {
  --size: 24px;
  display: grid;
  place-items: center;
  width: var(--size);
  height: var(--size);
  margin: calc(var(--size) / -2);
  border-radius: 50%;
  cursor: grab;
}

.route-handle::before {
  width: 11px;
  height: 11px;
  border: 2px solid var(--canvas);
  border-radius: 50%;
  background: var(--text);
  content: '';
}

.route-handle.is-start::before {
  width: 15px;
  height: 15px;
  background: var(--action);
}

.route-handle:hover,
.route-handle.is-selected {
  background: color-mix(in srgb, var(--text) 30%, transparent);
}

.route-handle.is-selected::before {
  background: var(--due);
}

.builder-map.leaflet-container .leaflet-control-zoom {
  display: grid;
  gap: 6px;
  border: 0;
  box-shadow: none;
}

.builder-map.leaflet-container .leaflet-control-zoom a {
  width: 44px;
  height: 44px;
  border: 1px solid var(--hairline);
  border-radius: 50%;
  background: var(--raised);
  color: var(--text);
  font:
    26px/38px Barlow,
    sans-serif;
}

.builder-map.leaflet-container .leaflet-control-zoom .leaflet-disabled {
  color: var(--majorRoad);
}

.builder-map :is(.leaflet-control-attribution, .leaflet-control-scale-line) {
  border-color: var(--secondary);
  background: color-mix(in srgb, var(--canvas) 80%, transparent);
  color: var(--secondary);
  font-size: 0.6875rem;
  text-shadow: none;
}

.builder-map .leaflet-control-attribution a {
  color: inherit;
}

@media (pointer: coarse) {
  .builder-map .route-handle {
    --size: 44px;
  }
}

@media (max-width: 799px) {
  .builder {
    grid-template: 58svh auto auto / minmax(0, 1fr);
    height: auto;
  }

  .builder-map,
  .map-overlay {
    grid-area: 1 / 1;
  }
}
