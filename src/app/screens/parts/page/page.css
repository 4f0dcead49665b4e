ion-toolbar {
  --min-height: 52px;
  --border-width: 0 0 1px;
  --padding-start: calc(var(--gutter) - 16px);
  --padding-end: calc(var(--gutter) - 12px);
}

/* The bar's text grows only as far as the platform's own bars let it. */
hgroup {
  padding: 6px 0;
  font-size: min(1.1875rem, 24px, 6vw);
}

hgroup:first-child {
  padding-inline-start: 16px;
}

h1 {
  margin: 0;
  font-size: inherit;
  font-weight: 700;
}

hgroup p {
  overflow: hidden;
  color: var(--muted);
  font-size: 0.8em;
  text-overflow: ellipsis;
  white-space: nowrap;
}

ion-icon {
  font-size: 26px;
}

.busy {
  opacity: 0.45;
}

ion-header .notice {
  max-height: 30vh;
  margin: 0;
  overflow: auto;
  border-radius: 0;
}
