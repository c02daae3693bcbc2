/*
 * Page frame and typography. Colors, fonts and radii come from the layout's theme.
 * Side padding has a minimum in px, so that a larger browser font leaves the width to the text.
 */

*,
*::before,
*::after {
  box-sizing: border-box;
}

:root {
  --field-radius: min(var(--button-radius), 0.875rem);
  --color-tint: color-mix(in srgb, var(--color-button) 8%, var(--color-surface));
  --nav-height: min(3.5rem, 22vw);
  scroll-padding-top: var(--nav-height);
  -webkit-text-size-adjust: 100%;
}

@media (prefers-reduced-motion: no-preference) {
  :root {
    scroll-behavior: smooth;
  }
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: 1.125rem/1.6 var(--font-body);
  word-spacing: 0.06em;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

main {
  flex: 1;
}

:where(h1, h2, h3, h4, p, ul, ol, dl, dd, figure, blockquote) {
  margin: 0;
}

:where(ul[class], ol[class]) {
  padding: 0;
  list-style: none;
}

:where(a) {
  color: inherit;
  text-underline-offset: 0.2em;
}

:where(img) {
  max-width: 100%;
  height: auto;
}

:focus-visible {
  outline: 3px solid var(--color-text);
  outline-offset: 3px;
}

[hidden] {
  display: none !important;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 1.3em;
  height: 1.3em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.container {
  width: 100%;
  max-width: 66rem;
  margin-inline: auto;
  padding-inline: clamp(16px, 5vw, 2rem);
}

.narrow {
  max-width: 38rem;
  margin-inline: auto;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.25rem;
}

.centered,
.countdown p,
.notice :is(p, li),
.site-footer p {
  text-align: center;
  text-wrap: balance;
}

.muted {
  color: var(--color-muted);
}

.eyebrow {
  color: var(--color-muted);
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0.16em;
  text-transform: uppercase;
}

.section {
  padding-block: clamp(48px, 9vw, 5.5rem);
}

.section-header {
  display: grid;
  justify-items: center;
  gap: 0.75rem;
  margin-bottom: clamp(1.5rem, 5vw, 2.5rem);
  text-align: center;
}

.section-title,
.card-title,
.footer-names {
  color: var(--color-heading);
  font: 400 calc(min(1.75rem, 11vw) * var(--heading-scale)) / 1.2 var(--font-display);
  letter-spacing: var(--heading-spacing);
  text-transform: var(--heading-transform);
  text-wrap: balance;
}

.section-title {
  font-size: calc(clamp(min(2rem, 15vw), 8.5vw, 3rem) * var(--heading-scale));
}

.section-lead {
  max-width: 34rem;
  margin: 0 auto 2rem;
  color: var(--color-muted);
  text-align: center;
}

.layout-divider {
  width: min(100%, 16rem);
}

.card {
  padding: clamp(20px, 5vw, 2.25rem);
  border: 1px solid var(--color-border);
  border-radius: var(--card-radius);
  background: var(--color-surface);
}

.notice {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 1rem;
  padding-block: 2.25rem;
  text-align: center;
}

.notice-icon {
  display: grid;
  place-items: center;
  width: 68px;
  height: 68px;
  border-radius: 50%;
  background: var(--color-button);
  color: var(--color-on-button);
  font-size: 24px;
}

.rich-text > * + *,
.rich-text li + li {
  margin-top: 0.75em;
}

.rich-text :is(h1, h2, h3, h4, h5, h6) {
  font-size: 1.2rem;
  line-height: 1.3;
}

.rich-text :is(ul, ol) {
  padding-left: 1.25em;
}

.rich-text blockquote {
  padding-left: 1em;
  border-left: 2px solid var(--color-accent);
  font-style: italic;
}

.draft-banner {
  padding: 0.625rem 1rem;
  background: #141b2d;
  color: #fff;
  font-size: min(0.875rem, 6.5vw);
  text-align: center;
}

.top-bar {
  border-bottom: 1px solid var(--color-border);
}

.top-bar-link {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  width: fit-content;
  max-width: 100%;
  min-height: var(--nav-height);
  padding-inline: 16px;
  font-size: min(1em, 8vw);
  font-weight: 600;
  text-decoration: none;
}

.top-bar-link span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.site-footer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 0.5rem;
  padding-top: 3rem;
  color: var(--color-muted);
  font-size: 1rem;
  text-align: center;
}

.site-footer p {
  padding-inline: 1rem;
}

.layout-footer {
  width: 100%;
  margin-top: 1.5rem;
}

@media (min-width: 56rem) {
  .layout-divider,
  .layout-footer {
    zoom: 1.35;
  }
}

.footer-credit {
  margin-top: 1rem;
  font-size: 0.875rem;
}
