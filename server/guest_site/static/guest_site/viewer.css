/* The full-screen photo viewer. */

:root:has(.viewer[open]) {
  overflow: hidden;
}

.viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  overflow: hidden;
  background: #0b0d12;
  color: #fff;
}

.viewer :focus-visible {
  outline-color: #fff;
}

.viewer-track {
  display: flex;
  height: 100%;
  overflow: auto hidden;
  overscroll-behavior: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.viewer-slide {
  position: relative;
  flex: 0 0 100%;
  overflow: hidden;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}

.viewer-slide img {
  position: absolute;
  width: 100%;
  max-width: none;
  height: 100%;
  object-fit: contain;
  cursor: zoom-in;
}

.viewer-slide.zoomed {
  overflow: auto;
  overscroll-behavior: contain;
}

.viewer-slide.zoomed img {
  width: 250%;
  height: 250%;
  cursor: zoom-out;
}

.viewer-bar {
  position: absolute;
  z-index: 1;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 12px 24px 20px;
  background: linear-gradient(rgb(0 0 0 / 65%), transparent);
}

.viewer-counter {
  flex: 1;
  font-variant-numeric: lining-nums tabular-nums;
}

.viewer-button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: rgb(60 64 74 / 70%);
  color: inherit;
  font-size: 18px;
  cursor: pointer;
}

.viewer-play[aria-pressed='true'] > :first-child,
.viewer-play[aria-pressed='false'] > :last-child,
.viewer-caption:empty {
  display: none;
}

.viewer-previous,
.viewer-next {
  position: absolute;
  top: calc(50% - 22px);
}

.viewer-previous {
  left: 12px;
}

.viewer-next {
  right: 12px;
}

.viewer-caption {
  position: absolute;
  inset: auto 0 0;
  max-height: 30%;
  padding: 16px max(20px, 50% - 20rem) 24px;
  overflow: auto;
  background: rgb(11 13 18 / 75%);
  text-align: center;
  font-size: min(1em, 7.5vw);
  white-space: pre-line;
}
