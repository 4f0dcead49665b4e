/* The parts that several screens share. */

h2,
h3 {
  margin: 24px 0 8px;
  font-size: 1.375rem;
  font-weight: 700;
}

h3 {
  font-size: 1.0625rem;
  font-weight: 600;
}

p {
  margin: 0;
}

.secondary {
  color: var(--muted);
  font-size: 0.9375rem;
}

.fault {
  color: var(--bad);
  font-size: 0.9375rem;
  font-weight: 600;
}

.group {
  margin: 0 0 16px;
  padding: 0;
  overflow: hidden;
  border-radius: 12px;
  background: var(--surface);
  list-style: none;
}

.group:not(.row) > * + * {
  border-top: 1px solid var(--line);
}

.row {
  display: flex;
  gap: 12px;
  align-items: center;
  width: 100%;
  min-height: 56px;
  padding: 10px 16px;
  color: inherit;
  font: inherit;
  text-align: start;
  outline-offset: -3px;
}

.row-text {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
}

:is(button, label).row {
  background: var(--surface);
  cursor: pointer;
}

:is(button, label).row:active {
  background: var(--pressed);
}

label.row > input {
  flex: none;
  width: 26px;
  height: 26px;
  margin: 0;
  accent-color: var(--accent);
}

button.row::after {
  content: '';
  flex: none;
  width: 9px;
  height: 9px;
  margin-inline: 2px;
  border: solid var(--field-line);
  border-width: 2px 2px 0 0;
  transform: rotate(45deg);
}

button.row[aria-expanded='false']::after {
  transform: translateY(-2px) rotate(135deg);
}

button.row[aria-expanded='true']::after {
  transform: translateY(2px) rotate(-45deg);
}

.spread {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 12px;
  align-items: baseline;
  justify-content: space-between;
}

.good {
  --tone: var(--good);
  --tint: var(--good-tint);
}

.waiting {
  --tone: var(--waiting);
  --tint: var(--waiting-tint);
}

.bad {
  --tone: var(--bad);
  --tint: var(--bad-tint);
}

.tag,
.notice {
  background: var(--tint, var(--pressed));
  color: var(--tone, var(--muted));
}

.tag {
  padding: 2px 8px;
  border-radius: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.notice {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  font-size: 0.9375rem;
  text-align: start;
}

.notice strong {
  display: block;
}

.centred {
  display: grid;
  gap: 12px;
  justify-items: center;
  padding: 48px 8px;
  text-align: center;
}

.centred h2 {
  margin: 0;
}

.centred > ion-icon {
  color: var(--tone, var(--muted));
  font-size: 56px;
}

.actions {
  display: grid;
  gap: 4px;
  margin-top: 24px;
}

.field-label {
  margin-bottom: 8px;
  font-weight: 600;
}

.field-label .secondary {
  font-weight: 400;
}

.field-notes {
  margin-top: 6px;
}

/* Text that someone wrote, with their line breaks. */
.written {
  white-space: pre-wrap;
}

/* Keeps its line when empty, so that the page does not jump as it comes and goes. */
.saved {
  min-height: 1.35em;
  margin-top: 4px;
  text-align: center;
}
