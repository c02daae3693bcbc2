.hero {
  position: relative;
  container-type: size;
  height: calc(100svh - var(--header-height, 0px));
  min-height: min(40rem, 165vw);
  max-height: min(64rem, 205vw);
  overflow: hidden;
  overflow: clip;
  isolation: isolate;
  background: var(--color-background);
}
.hero-portrait,
.hero-landscape {
  position: absolute;
  inset: 0;
}
.hero-portrait {
  --unit: min(100cqw / 390, 100cqh / 640);
}
.hero-landscape {
  --unit: min(100cqw / 960, 100cqh / 540);
  display: none;
}
@container (min-aspect-ratio: 1.2) {
  .hero-portrait {
    display: none;
  }
  .hero-landscape {
    display: block;
  }
}
.hero-node {
  position: absolute;
  pointer-events: none;
}
.hero-node > * {
  display: flex;
  align-items: center;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  object-fit: cover;
  white-space: pre;
}
.hero-node:has(> a) {
  z-index: 1;
}
.hero-node > a {
  min-height: 44px;
  pointer-events: auto;
  text-decoration: none;
}
.hero-node > a:hover {
  filter: brightness(1.12);
}
.hero-summary,
.hero-skip input {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.hero-skip {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: flex-start;
  justify-content: flex-end;
  padding: 12px;
  cursor: pointer;
  animation: hero-skip-end 1ms var(--intro-duration) forwards;
}
.hero-skip span {
  padding: 12px 18px;
  border: 1px solid var(--color-border);
  border-radius: var(--button-radius);
  background: var(--color-surface);
  color: var(--color-text);
  font: 600 0.875rem/1.3 var(--font-body);
}
.hero-skip :focus-visible + span {
  outline: 3px solid var(--color-text);
}
@keyframes hero-skip-end {
  to {
    visibility: hidden;
  }
}
.hero:has(:checked) .hero-node {
  animation: none;
}
.hero:has(:checked) :is(.hero-overlay, .hero-skip) {
  display: none;
}
@media (prefers-reduced-motion: reduce), print {
  .hero div.hero-node {
    animation: none;
  }
  .hero-overlay,
  .hero-skip {
    display: none;
  }
}
