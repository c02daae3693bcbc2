/* The home page: navigation, countdown, story, events and tips. */

#top {
  --header-height: var(--nav-height);
}

#top:has(.greeting) {
  --header-height: calc(var(--nav-height) + 3rem);
}

.greeting {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 3rem;
  padding: 0.5rem 1rem;
  background: var(--color-button);
  color: var(--color-on-button);
  font-size: min(1rem, 7vw);
  font-weight: 600;
  line-height: 1.3;
  text-decoration: none;
}

.section-nav {
  position: sticky;
  top: 0;
  z-index: 2;
  border-block: 1px solid var(--color-border);
  background: var(--color-background);
}

.section-nav ul {
  display: flex;
  width: fit-content;
  max-width: 100%;
  margin-inline: auto;
  padding: 0 1rem 0 0.5rem;
  overflow-x: auto;
  list-style: none;
  scrollbar-width: none;
  mask-image: linear-gradient(to left, transparent, #000 1.75rem);
}

.section-nav a {
  display: flex;
  align-items: center;
  height: calc(var(--nav-height) - 1px);
  padding-inline: clamp(12px, 2vw, 1.25rem);
  font-size: min(1rem, 7vw);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -3px;
}

/* A touch screen keeps :hover on whichever link scrolls under the last tap. */
@media (hover: hover) {
  .section-nav a:hover {
    color: var(--color-muted);
  }
}

.section-nav a[aria-current] {
  box-shadow: inset 0 -3px var(--color-accent);
}

main > .section:nth-of-type(even) {
  background: color-mix(in srgb, var(--color-surface) 60%, var(--color-background));
  box-shadow:
    0 1px var(--color-border),
    0 -1px var(--color-border);
}

/* The band inverts the palette, so it redefines the text colours for its content. */
.countdown {
  --color-heading: var(--color-on-button);
  --color-muted: var(--color-on-button);
  --color-line: color-mix(in srgb, var(--color-on-button) 35%, transparent);
  background: var(--color-button);
  text-align: center;
}

.countdown .stack {
  padding-block: clamp(2.5rem, 7vw, 4rem);
}

.cover-photo {
  display: block;
  width: 100%;
  max-height: min(125vw, 40rem);
  object-fit: cover;
}

@media (min-width: 56rem) {
  .countdown:has(.cover-photo) {
    display: grid;
    grid-template-columns: 55% 45%;
    align-items: center;
  }

  .cover-photo {
    min-height: 100%;
  }
}

.countdown-clock {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 8.5rem));
  justify-content: center;
}

.countdown-clock p {
  display: grid;
  color: var(--color-muted);
  font-size: min(1rem, 6.5vw);
}

.countdown-clock p + p {
  border-left: 1px solid var(--color-line);
}

.countdown-clock strong {
  color: var(--color-heading);
  font: 400 clamp(40px, 11vw, 3.75rem) / 1.15 var(--font-display);
  font-variant-numeric: lining-nums;
  white-space: nowrap;
}

.story {
  font-size: clamp(1.125rem, 1.6vw, 1.25rem);
  line-height: 1.75;
}

.event-list {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 1.25rem;
}

.event {
  display: flex;
  flex: 1 1 22rem;
  flex-direction: column;
  min-width: 0;
  max-width: 30rem;
  padding: 0;
  overflow: hidden;
}

.event-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 0.75rem;
  padding: 2rem clamp(16px, 4vw, 2rem) 1.25rem;
  text-align: center;
}

.event-body time,
.event-venue {
  display: block;
  text-wrap: balance;
}

.event-body .muted {
  font-size: 1rem;
}

.event-body .button-row {
  gap: 0.5rem;
}

.event-body .button {
  padding-inline: min(1rem, 3.5vw);
}

.event-time {
  display: block;
  font-size: 1.625rem;
  font-weight: 600;
  letter-spacing: 0.02em;
}

.event-venue {
  flex: 1;
  margin-bottom: 0.5rem;
}

.event-venue::before {
  content: '';
  display: block;
  width: 3rem;
  margin: 0.25rem auto 1rem;
  border-top: 1px solid var(--color-line);
}

.event-note {
  margin-top: 1.25rem;
  color: var(--color-muted);
  font-size: 1rem;
  text-align: center;
}

.map {
  position: relative;
  align-self: center;
  width: min(100%, 512px);
  height: 192px;
  overflow: hidden;
  background: var(--color-tint);
}

.map-tiles {
  position: absolute;
  top: 50%;
  left: 50%;
}

.map-tiles div {
  display: flex;
}

.map-tiles img {
  max-width: none;
}

.map .icon {
  position: absolute;
  bottom: calc(50% - 6px);
  left: calc(50% - 24px);
  width: 48px;
  height: 48px;
  fill: var(--color-button);
  fill-rule: evenodd;
  stroke: var(--color-on-button);
  stroke-width: 1;
}

.map small {
  position: absolute;
  right: 0;
  bottom: 0;
  padding-inline: 0.375rem;
  background: #fff;
  color: #141b2d;
  font-size: 0.75rem;
}

.tip-list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.75rem;
}

.tip {
  padding: 0.75rem clamp(18px, 4vw, 1.75rem);
}

.tip[open] {
  padding-bottom: 1.5rem;
}

.tip summary h3 {
  font: inherit;
  line-height: 1.35;
}
