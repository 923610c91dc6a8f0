/* The color variables come from `@bikeskilog/core/look`; the build prepends them. */

@font-face {
  font-family: Barlow;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf');
}

@font-face {
  font-family: Barlow;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf');
}

@font-face {
  font-family: 'Barlow Semi Condensed';
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf');
}

:root {
  --header-height: 64px;
  --radius-tile: 14px;
  --radius-card: 18px;
  --radius-pill: 999px;
  color-scheme: dark;
  accent-color: var(--action);
  scrollbar-color: var(--hairline) transparent;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

body {
  background: var(--canvas);
  color: var(--text);
  font:
    1rem/1.35 Barlow,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
strong {
  font-weight: 600;
  line-height: 1.25;
}

h2 {
  font-size: 1.25rem;
}

ul,
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
  list-style: none;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button {
  border: 0;
  background: none;
  cursor: pointer;
}

.secondary,
.detail,
.label {
  color: var(--secondary);
}

.detail {
  font-size: 0.875rem;
}

.label {
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.figure,
input.code {
  font-family: 'Barlow Semi Condensed', sans-serif;
  font-size: 1.7rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  line-height: 1.2;
  white-space: nowrap;
}

.tone-ok {
  --tone: var(--ok);
}

.tone-soon {
  --tone: var(--soon);
}

.tone-due {
  --tone: var(--due);
}

.tone-secondary {
  --tone: var(--secondary);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
