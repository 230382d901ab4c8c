.panel {
  box-sizing: border-box;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 340px;
  height: var(--column-height);
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 20px 40px -24px rgb(12 18 54 / 25%);
  font-size: 13px;
  line-height: 18px;
}

.panel :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
  font-weight: normal;
}

.panel :is(header, section, output) {
  display: grid;
  gap: 8px;
  padding: 12px 18px;
}

.panel header {
  gap: 4px;
  padding-block: 18px 16px;
  color: var(--on-header);
  background: var(--header);
}

.panel h1 {
  font:
    22px/28px Inter-ExtraBold,
    sans-serif;
  letter-spacing: -0.5px;
}

.panel h2 {
  font:
    11px/14px Inter-Bold,
    sans-serif;
  letter-spacing: 1.2px;
  text-transform: uppercase;
  color: var(--secondary);
}

.panel :is(section + section, output) {
  border-top: 1px solid var(--line);
}

.panel :is(button, select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  flex: 1 1 auto;
  min-width: 0;
  height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 9px;
  font: inherit;
  color: var(--ink);
  background: var(--muted);
}

.panel .row button {
  flex-shrink: 0;
  font-family: Inter-SemiBold, sans-serif;
  color: var(--accent);
  background: var(--accent-tint);
  cursor: pointer;
}

.panel .row button:is(:hover, :active):enabled {
  background: var(--accent-line);
}

.panel .row button:disabled {
  opacity: 0.4;
  cursor: default;
}

.sections {
  flex: 1;
  overflow-y: auto;
  scrollbar-width: thin;
}

.row {
  display: flex;
  align-items: center;
  min-width: 0;
  gap: 6px;
}

.note {
  color: var(--secondary);
  overflow-wrap: anywhere;
}

.error {
  color: var(--danger);
}

.switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px 6px;
}

.switches label {
  gap: 8px;
  cursor: pointer;
}

.switches label:last-child {
  grid-column: span 2;
}

.switches input {
  appearance: none;
  flex: none;
  width: 28px;
  height: 16px;
  margin: 0;
  border-radius: 8px;
  background: radial-gradient(circle, #fff 5.5px, transparent 6.5px) 0 0 / 16px 16px no-repeat
    var(--line-strong);
  transition: background 150ms;
  cursor: inherit;
}

.switches input:checked {
  background-color: var(--accent);
  background-position: 12px 0;
}

.messages {
  display: grid;
  gap: 6px;
  list-style: none;
}

.messages li {
  padding: 7px 10px;
  border-radius: 9px;
  background: var(--muted);
}

.messages strong {
  display: block;
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
  color: var(--ink);
}
