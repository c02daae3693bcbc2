/* Buttons and form controls. */

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 3.25rem;
  padding: 0.625rem clamp(12px, 100vw - 17rem, 24px);
  border: 1.5px solid var(--color-button);
  border-radius: var(--button-radius);
  background: var(--color-button);
  color: var(--color-on-button);
  font: 600 min(1.0625rem, 8vw) / 1.25 var(--font-body);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition:
    opacity 150ms,
    scale 150ms;
}

.button.secondary {
  background: none;
  color: var(--color-text);
}

.button.plain {
  padding-inline: 0.5rem;
  border-color: transparent;
  background: none;
  color: var(--color-text);
  text-decoration: underline;
  text-underline-offset: 0.2em;
}

.button.compact {
  min-height: 2.75rem;
  padding: 0.375rem 16px;
  font-size: min(1rem, 8vw);
}

.button.block {
  width: 100%;
}

.button:hover {
  opacity: 0.9;
}

.button:active {
  scale: 0.98;
}

.button:disabled,
[aria-busy='true'] .button {
  opacity: 0.6;
  cursor: default;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0.75rem;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.375rem;
  text-align: left;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field > label,
legend {
  padding: 0;
  font-size: 1rem;
  font-weight: 600;
}

legend {
  margin-bottom: 0.5rem;
}

.field :is(input, textarea, select) {
  width: 100%;
  min-height: 3.25rem;
  padding: 0.625rem 14px;
  border: 1.5px solid var(--color-muted);
  border-radius: var(--field-radius);
  background: var(--color-surface);
  color: var(--color-text);
  font: inherit;
}

/* An option cannot wrap, and one that is clipped shows a wrong price. */
.field select {
  padding-right: 36px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 20px center / 6px 6px no-repeat,
    linear-gradient(-45deg, transparent 50%, currentColor 50%) right 14px center / 6px 6px no-repeat,
    var(--color-surface);
  font-size: min(1em, 5.5vw);
}

.field :focus-visible {
  outline-width: 2px;
  outline-offset: 0;
}

.field-hint {
  color: var(--color-muted);
  font-size: 1rem;
  line-height: 1.4;
}

.field [aria-invalid='true'] {
  border-color: #c4524b;
}

/* Errors bring their own background, so that they keep their contrast in every palette. */
.field-error,
.alert {
  padding: 0.5rem 14px;
  border-radius: var(--field-radius);
  background: #f8e1de;
  color: #8f3b36;
  font-size: 1rem;
  line-height: 1.45;
  text-align: left;
}

.alert {
  padding-block: 0.875rem;
}

.alert.info {
  background: var(--color-tint);
  color: var(--color-text);
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 0.625rem;
}

.choices.stacked {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.choice {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 0.625rem;
  min-width: fit-content;
  min-height: 3.25rem;
  padding: 0.5rem 12px;
  border: 1.5px solid var(--color-muted);
  border-radius: var(--field-radius);
  font-size: 1.0625rem;
  line-height: 1.3;
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  margin: 0;
  accent-color: var(--color-button);
}

.choice:has(:checked) {
  border-color: var(--color-button);
  background: var(--color-tint);
  box-shadow: inset 0 0 0 1px var(--color-button);
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0.125rem 0.75rem;
  border-radius: var(--button-radius);
  background: var(--color-button);
  color: var(--color-on-button);
  font-size: 0.9375rem;
  font-weight: 600;
  white-space: nowrap;
}

.badge.quiet {
  background: var(--color-tint);
  color: var(--color-text);
}

.action-list {
  display: grid;
  gap: 0.75rem;
  width: 100%;
  max-width: 22rem;
  margin-top: 0.5rem;
}

.disclosure > summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 2.75rem;
  font-size: min(1em, 9vw);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}

.disclosure > summary::-webkit-details-marker {
  display: none;
}

.disclosure > summary .icon {
  rotate: 90deg;
}

.disclosure[open] > summary {
  margin-bottom: 0.5rem;
}

.disclosure[open] > summary .icon {
  rotate: -90deg;
}

.code-form input {
  letter-spacing: 0.2em;
  text-transform: uppercase;
}
