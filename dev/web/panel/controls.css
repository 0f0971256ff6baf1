.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

.row input[readonly] {
  flex: 1;
  min-width: 0;
  border: 0;
  background: none;
  color: var(--textSecondary);
  font: inherit;
  text-align: end;
  text-overflow: ellipsis;
}

.chips {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 6px;
}

.chips.two-columns {
  grid-auto-flow: row;
  grid-template-columns: 1fr 1fr;
}

.chip,
.segments button {
  min-height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 16px;
  background: var(--control);
  color: var(--text);
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}

.chip[aria-pressed='true'] {
  background: var(--accent);
  color: var(--onAccent);
}

.chip:active {
  opacity: 0.65;
}

.chip:disabled {
  opacity: 0.45;
  cursor: default;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 14px;
  background: var(--control);
}

.segments button {
  min-height: 24px;
  padding: 0 9px;
  background: none;
  color: var(--textSecondary);
  font-size: 12px;
}

.segments [aria-pressed='true'] {
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 18%);
  color: var(--text);
}

@media (prefers-color-scheme: dark) {
  .segments [aria-pressed='true'] {
    background: rgb(255 255 255 / 20%);
  }
}

.row [role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, white 9.5px, transparent 10.5px) left / 24px no-repeat
    var(--separator);
  cursor: pointer;
  transition: background 0.15s;
}

.row [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.dial-row {
  display: grid;
  grid-template-columns: 80px 1fr;
  align-items: center;
  gap: 12px;
}

.dial-row > div {
  display: grid;
  gap: 6px;
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.dial {
  cursor: move;
  touch-action: none;
  user-select: none;
}

.dial text {
  fill: var(--textSecondary);
  font-size: 11px;
  font-weight: 600;
  text-anchor: middle;
}
