.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 48px;
  padding: 0 18px;
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  font-weight: 600;
  white-space: nowrap;
}

.button-primary {
  background: var(--action);
  color: var(--onAction);
}

.button-secondary {
  border-color: var(--hairline);
  background: var(--raised);
}

.button-destructive {
  border-color: color-mix(in srgb, var(--due) 45%, transparent);
  background: color-mix(in srgb, var(--due) 10%, transparent);
  color: var(--due);
}

.button-plain {
  min-height: 44px;
  padding: 0 10px;
}

.button-round {
  width: 44px;
  min-height: 44px;
  padding: 0;
}

.button:hover:enabled {
  filter: brightness(1.12);
}

.button-plain:hover:enabled {
  background: var(--raised);
}

button:active:enabled {
  opacity: 0.7;
}

.button:disabled {
  color: var(--majorRoad);
  cursor: default;
}

.button-primary:disabled {
  color: var(--onAction);
  opacity: 0.5;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button-row > * {
  flex: 1 1 0;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.field {
  gap: 8px;
}

.field input,
.field textarea {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-tile);
  background: var(--card);
  outline-offset: -1px;
}

.field textarea {
  padding: 12px 14px;
  resize: vertical;
}

.field input.code {
  font-size: 1.35rem;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.field ::placeholder {
  color: var(--uplift);
}

.field [aria-invalid='true'] {
  border-color: var(--due);
  outline-color: var(--due);
}

.field-error {
  color: var(--due);
  font-size: 0.875rem;
}

.group {
  flex: none;
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
}

.group > * + * {
  border-top: 1px solid var(--hairline);
}

.row {
  width: 100%;
  padding: 12px 14px;
  text-align: left;
}

.row-text {
  display: grid;
  gap: 2px;
}

button.row {
  outline-offset: -4px;
}

button.row:hover,
button.row[aria-current='true'] {
  background: var(--raised);
}

button.row[aria-current='true'] strong {
  color: var(--action);
}

.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  padding: 2px 10px;
  border: 1px solid color-mix(in srgb, var(--tone) 45%, transparent);
  border-radius: var(--radius-pill);
  background: color-mix(in srgb, var(--tone) 12%, var(--card));
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}

.chip::before {
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: currentColor;
  content: '';
}

.stat small {
  color: var(--secondary);
  font-size: 0.875rem;
}

.notice {
  padding: 12px 14px;
  border: 1px solid color-mix(in srgb, var(--tone) 45%, transparent);
  border-radius: var(--radius-tile);
  background: color-mix(in srgb, var(--tone) 8%, var(--canvas));
}

.empty-state {
  align-items: center;
  max-width: 400px;
  margin: auto;
  padding: 32px 16px;
  text-align: center;
}

.skeleton {
  flex: none;
  height: 160px;
  border-radius: var(--radius-card);
  background: var(--card);
}

.dialog {
  width: min(380px, 100vw - 32px);
  margin: auto;
  padding: 24px 24px 12px;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--card);
  color: inherit;
}

.dialog::backdrop {
  background: rgb(0 0 0 / 70%);
}

.dialog p {
  margin-bottom: 8px;
}
