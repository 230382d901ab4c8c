.homeScreen {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  font-size: 12px;
  --glass: color-mix(in srgb, var(--surface) 42%, transparent);
}

:where(.homeScreen button) {
  padding: 0;
  border: 0;
  font: inherit;
  color: inherit;
  background: none;
  cursor: pointer;
}

.homeScreen button:active {
  opacity: 0.7;
}

.grid {
  display: grid;
  flex: 1;
  grid-auto-flow: dense;
  grid-template-columns: 158px 158px;
  place-content: start center;
  gap: 0 22px;
  padding-block: 14px;
  overflow-y: auto;
  scrollbar-width: none;
  mask: linear-gradient(to top, transparent, #000 14px);
}

.wide,
.emptyHint {
  grid-column: span 2;
}

.emptyHint {
  margin: 200px 48px 0;
  font-size: 15px;
  line-height: 22px;
  text-align: center;
}

/* The controls replace the label while the widget is hovered, focused or being edited. */
.caption {
  display: grid;
  place-items: start center;
  height: 36px;
}

.caption > * {
  grid-area: 1 / 1;
  margin-top: 5px;
}

.controls {
  display: flex;
  padding: 2px;
  border-radius: 14px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(0 0 0 / 20%);
  opacity: 0;
  transition: opacity 120ms;
}

.widget:is(:hover, :has(:focus-visible)) .controls,
.homeScreen[data-editing='true'] .controls {
  opacity: 1;
}

.controls button {
  display: grid;
  place-items: center;
  width: 28px;
  height: 24px;
  border-radius: 12px;
  font-family: Inter-Bold, sans-serif;
}

.controls button:hover {
  background: var(--muted);
}

.controls button[aria-pressed='true'] {
  color: var(--on-accent);
  background: var(--accent);
}

.actions {
  display: flex;
  justify-content: center;
  gap: 8px;
  padding: 8px 0 14px;
}

.actions button {
  display: flex;
  align-items: center;
  gap: 4px;
  height: 32px;
  padding: 0 14px;
  border-radius: 16px;
  font:
    13px Inter-SemiBold,
    sans-serif;
}

.actions button,
.dock {
  background: var(--glass);
  box-shadow: inset 0 0 0 1px rgb(255 255 255 / 18%);
}

.dock {
  display: flex;
  justify-content: space-around;
  margin: 0 12px 12px;
  padding: 16px 8px;
  border-radius: 32px;
}

.dock > * {
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  overflow: hidden;
  border-radius: 14px;
}

.picker {
  position: absolute;
  inset: auto 0 0;
  z-index: 1;
  box-sizing: border-box;
  display: grid;
  max-height: calc(100% - 56px);
  padding: 8px 12px 24px;
  overflow-y: auto;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
  box-shadow: 0 0 0 100vh rgb(0 0 0 / 45%);
}

.picker header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 0 4px 10px;
  font:
    18px Inter-Bold,
    sans-serif;
}
