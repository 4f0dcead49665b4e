/* Brings Ionic's controls to one look in both of its modes, and to 44 px targets. */

app-page {
  --gutter: max(16px, (100vw - 640px) / 2);
  --gutter-start: max(var(--gutter), var(--ion-safe-area-left, 0px));
  --gutter-end: max(var(--gutter), var(--ion-safe-area-right, 0px));
}

ion-content {
  --padding-start: var(--gutter-start);
  --padding-end: var(--gutter-end);
  --padding-top: 16px;
  --padding-bottom: calc(24px + var(--ion-safe-area-bottom, 0px));
  font-size: 1.0625rem;
  line-height: 1.35;
  overflow-wrap: anywhere;
}

ion-title [subtitle] {
  color: var(--muted);
  font-size: 0.8em;
  font-weight: 400;
  white-space: normal;
  overflow-wrap: anywhere;
}

app-page > ion-footer {
  display: grid;
  gap: 4px;
  padding: 12px var(--gutter-end) calc(8px + var(--ion-safe-area-bottom, 0px)) var(--gutter-start);
  border-top: 1px solid var(--line);
  background: var(--ground);
}

ion-button {
  --border-radius: 14px;
  --box-shadow: none;
  --ripple-color: #000;
  min-width: 44px;
  min-height: 52px;
  margin: 0;
  font-size: 1.0625rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

ion-button[fill='clear'] {
  --color: var(--tone, var(--accent));
  --ripple-color: currentColor;
  --padding-start: 8px;
  --padding-end: 8px;
  min-height: 44px;
  font-weight: 500;
}

ion-toolbar ion-button {
  font-size: min(1.0625rem, 22px);
}

ion-button::part(native):focus-visible,
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.box:is(ion-textarea, ion-input) {
  --background: var(--surface);
  --border-radius: 12px;
  --padding-start: 14px;
  --padding-end: 14px;
  --highlight-height: 0;
  min-height: 52px;
  border-radius: 12px;
  outline: 1px solid var(--field-line);
}

.box:is(ion-textarea, ion-input):focus-within {
  outline: 2px solid var(--accent);
}

.box.faulty:is(ion-textarea, ion-input) {
  outline: 2px solid var(--bad);
}

/* Ionic grows the box a frame after the browser has scrolled to the caret, which then slips out. */
.box textarea {
  field-sizing: content;
}

.box textarea:required {
  min-height: 3lh;
}

ion-searchbar.search {
  --background: var(--surface);
  --border-radius: 12px;
  --box-shadow: inset 0 0 0 1px var(--field-line);
  --placeholder-color: var(--muted);
  --placeholder-opacity: 1;
  padding: 0 0 12px;
}

/* Ionic's own rule for this is dropped, since it shares a list with a selector that is gone. */
::-webkit-search-cancel-button {
  display: none;
}

/* iOS zooms in on a field whose text is under 16 px. */
ion-content .box,
ion-content select,
ion-searchbar.search input[type] {
  font-size: max(1.0625rem, 16px);
}

ion-searchbar.search input[type],
ion-searchbar.search button {
  min-width: 44px;
  min-height: 44px;
}
