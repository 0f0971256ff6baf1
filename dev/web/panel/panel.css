.panel {
  position: fixed;
  inset: 42% auto 0 var(--panelX);
  z-index: 3;
  box-sizing: border-box;
  display: grid;
  align-content: start;
  gap: 12px;
  width: var(--panelWidth);
  padding: 16px;
  overflow-y: auto;
  border-radius: 28px 28px 0 0;
  background: var(--background);
  box-shadow: 0 -4px 24px rgb(0 0 0 / 25%);
  scrollbar-color: var(--separator) transparent;
  scrollbar-width: thin;
}

.framed .panel {
  top: 0;
  padding: calc(var(--screenY) - 8px) 4px 16px;
  border-radius: 0;
  background: none;
  box-shadow: none;
}

.panel :is(h1, h2, p, ol, ul, pre) {
  margin: 0;
  padding: 0;
  list-style: none;
}

.panel h1 {
  font-size: 22px;
  letter-spacing: -0.3px;
}

.panel h2 {
  font-size: 14px;
  font-weight: 600;
}

.panel header {
  display: flex;
  align-items: center;
  gap: 6px;
}

.panel header :is(h1, h2) {
  flex: 1;
}

.panel .secondary {
  color: var(--textSecondary);
  font-weight: 400;
}

.panel .error {
  color: var(--danger);
}

.steps,
.columns,
.columns > div {
  display: grid;
  align-content: start;
  gap: 12px;
}

.steps {
  grid-template-columns: repeat(auto-fit, minmax(210px, 1fr));
  counter-reset: step;
}

.steps li {
  display: grid;
  grid-template-columns: 22px 1fr;
  grid-template-rows: 22px minmax(36px, auto);
  gap: 2px 8px;
  place-items: center start;
  padding: 10px 8px 10px 12px;
  border-radius: 16px;
  box-shadow: inset 0 0 0 1px var(--separator);
  color: var(--textSecondary);
  font-size: 13px;
}

.steps li::before {
  content: counter(step);
  counter-increment: step;
  grid-row: span 2;
  place-self: start stretch;
  border-radius: 50%;
  background: var(--control);
  font-weight: 600;
  line-height: 22px;
  text-align: center;
}

.steps [aria-current='step'] {
  background: var(--accentFill);
  box-shadow: inset 0 0 0 1.5px var(--accent);
  color: var(--text);
}

.steps [aria-current='step']::before,
.steps .chip {
  background: var(--accent);
  color: var(--onAccent);
}

.columns {
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--surface);
}

.card .secondary {
  font-size: 12px;
}

.entries {
  max-height: 190px;
  overflow: hidden auto;
  overflow-wrap: anywhere;
}

.entries:empty {
  display: none;
}

.entries li {
  display: grid;
  gap: 6px;
  padding: 8px 0;
  border-top: 1px solid var(--separator);
}

.entries summary {
  display: grid;
  cursor: pointer;
}

.entries pre {
  padding-top: 6px;
  font: inherit;
  white-space: pre-wrap;
}
