/* The gift list, its checkout and a payment's page. */

.gift-grid {
  --gap: clamp(0.625rem, 2.5vw, 1.25rem);
  --column-count: 2;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--gap);
}

@media (min-width: 52rem) {
  .gift-grid {
    --column-count: 4;
  }
}

.card.gift {
  position: relative;
  display: flex;
  flex-direction: column;
  width: calc((100% - (var(--column-count) - 1) * var(--gap)) / var(--column-count) - 0.1px);
  min-width: min(100%, 8rem);
  padding: 0;
  overflow: hidden;
}

.gift-picture {
  position: relative;
  aspect-ratio: 4 / 3;
  overflow: hidden;
}

.gift-picture > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.gift-picture > img:not(.gift-photo) {
  width: auto;
  height: 62%;
  margin: auto;
}

.gift-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.25rem;
  padding: 12px;
}

.gift-title {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.25;
}

.gift-price {
  font-size: 1.0625rem;
  font-variant-numeric: lining-nums;
  line-height: 1.35;
}

.gift-price span,
.gift-caption {
  font-size: 0.875rem;
  line-height: 1.3;
}

.gift-price span {
  white-space: nowrap;
}

.gift .gift-caption {
  margin-top: auto;
}

.gift progress {
  flex: none;
  width: 100%;
  height: 0.375rem;
  overflow: hidden;
  border: 0;
  border-radius: 1rem;
  background: var(--color-border);
  appearance: none;
}

.gift-price:not(:last-child) {
  margin-bottom: 0.375rem;
}

.gift progress::-webkit-progress-bar {
  background: none;
}

.gift progress::-webkit-progress-value {
  background: var(--color-button);
}

.gift progress::-moz-progress-bar {
  background: var(--color-button);
}

.gift > .gift-action {
  margin: 0 12px 12px;
  padding-inline: 0.25rem;
}

/* The whole card opens the checkout. A transform on the link would shrink this area to the link's own box. */
.gift > .button::after {
  position: absolute;
  inset: 0;
  content: '';
}

.gift > .button:active {
  opacity: 0.7;
  scale: none;
}

.gift-given {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.25rem;
  min-height: 2.75rem;
  border-radius: var(--button-radius);
  background: var(--color-tint);
  font-size: 0.9375rem;
  font-weight: 600;
}

.gift-more {
  margin-top: 2rem;
}

.gift-filters {
  display: flex;
  gap: 0.5rem;
  margin-inline: calc(-1 * clamp(16px, 5vw, 2rem));
  padding: 0.375rem clamp(16px, 5vw, 2rem);
  overflow-x: auto;
  white-space: nowrap;
}

.gift-filters > .button {
  flex: none;
}

@media (min-width: 52rem) {
  .gift-filters {
    flex-wrap: wrap;
    justify-content: center;
  }
}

.gift-toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  margin-block: 0.5rem;
}

.gift-toolbar > .button.plain {
  padding-inline: 0;
}

.gift-toolbar h2 {
  font: inherit;
}

.gift-summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 1rem;
  padding-bottom: 1.25rem;
  border-bottom: 1px solid var(--color-border);
}

.gift-summary > :last-child {
  flex: 1 1 7rem;
}

.gift-summary .gift-picture {
  width: 88px;
  aspect-ratio: 1;
  border-radius: var(--field-radius);
}

.gift-summary .gift-title {
  font-size: 1.25rem;
}

.payment > :is(.field, .alert, .gift-summary, .payment-details) {
  width: 100%;
}

.payment > .gift-summary {
  padding-bottom: 0;
  border: 0;
}

.payment .gift-summary :is(h2, p) {
  text-align: left;
}

.payment-amount {
  font-size: min(2.25rem, 14vw);
  font-variant-numeric: lining-nums;
  font-weight: 600;
  line-height: 1;
}

.payment-details > div {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1rem;
  padding-block: 0.625rem;
  border-top: 1px solid var(--color-border);
  font-size: min(1rem, 7vw);
  line-height: 1.4;
}

.payment-details dt {
  flex: none;
  color: var(--color-muted);
}

.payment-details dd {
  flex: auto;
  font-variant-numeric: lining-nums;
  font-weight: 600;
  text-align: right;
}

.pix-qr {
  border: 1px solid var(--color-border);
  border-radius: var(--field-radius);
}

.pix-code {
  padding: 0.75rem;
  border-radius: var(--field-radius);
  background: var(--color-tint);
  font:
    0.8125rem/1.4 ui-monospace,
    monospace;
  word-break: break-all;
  user-select: all;
}
