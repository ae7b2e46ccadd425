.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
}

.stack.compact {
  gap: 8px;
}

.stack.spacious {
  gap: 24px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.row.spread {
  justify-content: space-between;
}

.row.centered {
  justify-content: center;
}

.columns {
  --column-width: 260px;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--column-width), 100%), 1fr));
  gap: var(--gap);
}

.columns.wide {
  --column-width: 440px;
}

.card {
  padding: var(--gutter);
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);
}

.card.accent-strip {
  background:
    linear-gradient(90deg, var(--primary), var(--primary-light)) top / 100% 3px no-repeat,
    var(--surface);
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-tile,
.chip,
.banner {
  border: 1px solid color-mix(in srgb, var(--tone) 25%, transparent);
  background: color-mix(in srgb, var(--tone) 10%, transparent);
  color: var(--tone);
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.8em;
  height: 2.8em;
  border-radius: 0.85em;
}

.chip {
  padding: 3px 12px;
  border-radius: var(--control-radius);
  font-size: 0.875rem;
  font-weight: 700;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: var(--gap) var(--gutter);
  border-radius: var(--control-radius);
  text-align: start;
}

.banner span {
  color: var(--text-primary);
}

.button,
.pill {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border: 1px solid var(--border);
  background: var(--surface-raised);
  font-weight: 700;
  cursor: pointer;
}

.button {
  min-height: 56px;
  padding: 0 26px;
  border-radius: var(--control-radius);
}

.pill {
  flex: none;
  min-height: 48px;
  padding: 0 var(--gutter);
  border-radius: 24px;
  font-size: 0.9375rem;
}

.button:hover,
.pill:hover {
  filter: brightness(1.15);
}

.button:active,
.pill:active {
  transform: scale(0.98);
}

.button.primary,
.pill[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}

.pill.highlighted {
  color: var(--primary);
}

.pill.destructive {
  color: var(--danger);
}

.pill .count {
  font-weight: 400;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: var(--gap);
  padding-block: 64px;
  text-align: center;
}

.empty-state .icon-tile {
  font-size: 1.75rem;
}

.empty-state p {
  max-width: 46ch;
}

dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 8px var(--gutter);
  padding-top: var(--gap);
  border-top: 1px solid var(--border);
}
