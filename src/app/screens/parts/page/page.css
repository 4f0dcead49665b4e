header {
  display: flex;
  align-items: center;
  min-height: calc(56px + var(--ion-safe-area-top, 0px));
  padding-top: var(--ion-safe-area-top, 0);
  padding-inline: calc(var(--gutter-start) - 16px) calc(var(--gutter-end) - 10px);
  border-bottom: 1px solid var(--line);
  background: var(--ground);
}

/* The bar's text grows only as far as the platform's own bars let it. */
hgroup {
  flex: 1;
  min-width: 0;
  font-size: min(1.1875rem, 24px, 6vw);
}

hgroup:first-child {
  padding: 6px 0 6px 16px;
}

h1 {
  margin: 0;
  font-size: inherit;
  font-weight: 700;
}

hgroup p {
  color: var(--muted);
  font-size: 0.8em;
  overflow-wrap: anywhere;
}

ion-icon {
  font-size: 26px;
}

.busy {
  opacity: 0.45;
}

.notice {
  max-height: 30vh;
  margin: 0;
  overflow: auto;
  border-radius: 0;
}
