/* Brings Ionic's controls to one look in both of its modes, and to 44 px targets. */

ion-content,
ion-footer {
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

ion-header.md,
ion-footer.md {
  box-shadow: none;
}

ion-header ion-toolbar {
  --min-height: 52px;
  --border-width: 0 0 1px;
  --border-color: var(--line);
}

ion-title h1 {
  margin: 0;
  font: inherit;
  font-weight: 600;
}

ion-footer {
  padding: 12px var(--gutter-end) calc(12px + var(--ion-safe-area-bottom, 0px)) var(--gutter-start);
  border-top: 1px solid var(--line);
  background: var(--ground);
}

ion-footer ion-button.button + ion-button {
  margin: 4px 0 -4px;
}

ion-button.button {
  --border-radius: 12px;
  --box-shadow: none;
  min-width: 44px;
  min-height: 44px;
  margin: 0;
  font-size: 1.0625rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

ion-button.button-block.button-solid {
  --ripple-color: #000;
  min-height: 52px;
}

ion-button.button-clear {
  --color: var(--accent);
  --padding-start: 8px;
  --padding-end: 8px;
  font-weight: 500;
}

ion-button.destructive {
  --color: var(--bad);
}

/* The bar's height is fixed, so its text grows only as far as the platform's own bars let it. */
ion-toolbar ion-button.button {
  font-size: min(1.0625rem, 22px);
}

ion-toolbar ion-button.button ion-icon {
  font-size: 26px;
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

ion-searchbar.sc-ion-searchbar-ios-h,
ion-searchbar.sc-ion-searchbar-md-h {
  --background: var(--surface);
  --border-radius: 12px;
  --box-shadow: inset 0 0 0 1px var(--field-line);
  --placeholder-color: var(--muted);
  --placeholder-opacity: 1;
  padding: 0 0 12px;
}

ion-searchbar .searchbar-input-container input.searchbar-input {
  min-height: 44px;
}

ion-searchbar .searchbar-input-container button.searchbar-clear-button {
  width: 44px;
}

ion-alert.hydrated {
  --backdrop-opacity: 0.55;
}

ion-alert .alert-wrapper .alert-message {
  font-size: 0.9375rem;
}

ion-alert .alert-button.alert-button {
  min-height: 44px;
  text-transform: none;
}

ion-alert .alert-button.alert-button-role-cancel {
  font-weight: 700;
}

ion-alert .alert-button.alert-button-role-destructive {
  color: var(--bad);
  font-weight: 400;
}
