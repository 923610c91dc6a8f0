.portal {
  display: flex;
  flex: 1;
}

.portal-sidebar {
  flex: none;
  gap: 20px;
  width: 360px;
  padding: 24px 16px;
  border-right: 1px solid var(--hairline);
}

.portal-content {
  flex: 1;
  gap: 24px;
  width: 100%;
  max-width: 1120px;
  margin: 0 auto;
  padding: 24px 32px 48px;
}

.portal-back {
  display: none;
}

.link-form {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px;
}

.link-form .notice {
  grid-area: 2 / 1 / auto / -1;
}

/* Level with the input, below the height of its label. */
.link-form > .button,
.line-item > .button {
  align-self: start;
  margin-top: calc(0.6875rem * 1.35 + 8px);
}

.gear-header h2 {
  font-size: 1.75rem;
}

.gear-header .stat {
  flex: none;
  text-align: right;
}

.gear-columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 28px 32px;
}

.gear-columns > .stack {
  gap: 28px;
}

.part {
  gap: 6px;
}

.wear-bar,
.wear-bar > div {
  height: 6px;
  border-radius: var(--radius-pill);
  background: var(--hairline);
}

.wear-bar > div {
  background: var(--tone);
}

.service-note {
  margin-top: 6px;
  white-space: pre-line;
}

.price {
  flex: none;
  font-variant-numeric: tabular-nums;
}

.tabs {
  display: flex;
  padding: 3px;
  border-radius: var(--radius-pill);
  background: var(--card);
}

.tabs button {
  flex: 1;
  min-height: 44px;
  padding: 0;
  border-radius: inherit;
  color: var(--secondary);
  font-weight: 600;
}

.tabs [aria-selected='true'] {
  background: var(--hairline);
  color: var(--text);
}

.part-choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.part-choices legend {
  padding: 4px 0 8px;
}

.part-choices label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 16px 4px 14px;
  border: 1px solid var(--hairline);
  border-radius: 22px;
  background: var(--card);
  cursor: pointer;
}

.part-choices label:has(:checked) {
  border-color: var(--action);
}

.part-choices input {
  flex: none;
  width: 16px;
  height: 16px;
}

.line-item {
  display: grid;
  grid-template-columns: 1fr 104px 44px;
  gap: 8px;
}

@media (max-width: 479px) {
  .line-item {
    grid-template-columns: 1fr 44px;
  }

  .line-item > :first-child {
    grid-column: 1 / -1;
  }
}

@media (max-width: 1159px) {
  .gear-columns {
    grid-template-columns: 1fr;
  }

  .gear-columns > .stack {
    display: contents;
  }

  /* In one column, a long history would push the forms out of reach. */
  .gear-columns [aria-label='History'] {
    order: 1;
  }
}

/* A narrow window shows either the list or the selected gear. */
@media (max-width: 799px) {
  .portal[data-has-selection='true'] .portal-sidebar,
  .portal[data-has-selection='false'] .portal-content {
    display: none;
  }

  .portal-sidebar {
    width: 100%;
    border-right: 0;
  }

  .portal-content {
    padding: 8px 16px 32px;
  }

  .portal-back {
    display: block;
    margin: 0 0 -20px -14px;
  }

  .gear-header h2 {
    font-size: 1.5rem;
  }
}
