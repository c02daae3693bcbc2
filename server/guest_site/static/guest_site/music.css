.player {
  position: fixed;
  right: 16px;
  bottom: calc(16px + env(safe-area-inset-bottom));
  z-index: 20;
  display: flex;
  gap: 8px;
}
.player-button {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  padding: 0;
  border: 1px solid var(--color-border);
  border-radius: 50%;
  background: var(--color-surface);
  color: var(--color-text);
  font-size: 18px;
  box-shadow: 0 2px 12px rgb(0 0 0 / 18%);
  list-style: none;
  cursor: pointer;
}
.player-button::-webkit-details-marker {
  display: none;
}
.player-button.primary {
  background: var(--color-button);
  color: var(--color-on-button);
}
.player-panel {
  position: absolute;
  right: 0;
  bottom: 60px;
  width: min(22rem, 100vw - 32px);
  max-height: 60svh;
  padding: 1.25rem 12px 12px;
  overflow-y: auto;
  box-shadow: 0 8px 32px rgb(0 0 0 / 20%);
}
.player-panel h2 {
  margin: 0 12px 0.5rem;
}
.player-seek {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-inline: 12px;
  font-size: min(0.875rem, 6vw);
  font-variant-numeric: lining-nums tabular-nums;
  white-space: nowrap;
}
.player-seek input {
  flex: 1;
  min-width: 0;
  height: 44px;
  margin: 0;
  accent-color: var(--color-button);
}
.player-track {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 3.25rem;
  padding: 0.5rem 12px;
  border-radius: var(--field-radius);
  font-size: min(1rem, 7.5vw);
  line-height: 1.3;
  text-decoration: none;
}
.player-track > span {
  display: grid;
}
.player-track[aria-current='true'] {
  background: var(--color-tint);
}
