:host {
  --bar: var(--field-line);
  --track: var(--pressed);
  display: grid;
  gap: 2px;
  padding: 12px 0;
  border-top: 1px solid var(--line);
}

:host(.current) {
  margin-bottom: 12px;
  padding: 16px 18px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
}

:host(.lead) {
  --muted: #e3edff;
  --bar: #fff;
  --pressed: #0003;
  --track: #fff4;
  background: var(--lead);
  color: #fff;
}

h3 {
  flex: 1 1 8rem;
  margin: 0;
}

/* One step for each required observation, so that the bar can be counted. */
[role='progressbar'] {
  height: 4px;
  margin: 6px -4px 6px 0;
  background: linear-gradient(90deg, var(--bar) calc(100% * var(--filled)), var(--track) 0);
  mask: linear-gradient(90deg, #000 calc(100% - 4px), #0000 0) 0 / calc(100% / var(--steps));
}

.standing {
  color: var(--tone, var(--muted));
  font-size: 0.9375rem;
}

:host(.lead) :is(h3, .count) {
  font-size: 1.4375rem;
  font-weight: 700;
}

:host(.lead) [role='progressbar'] {
  height: 12px;
  margin-block: 14px 8px;
}

:host(.lead) .standing {
  color: inherit;
  font-size: inherit;
  font-weight: 600;
}
