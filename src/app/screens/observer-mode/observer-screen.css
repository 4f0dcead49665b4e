.banner {
  margin: -16px calc(-1 * var(--gutter-end)) 12px calc(-1 * var(--gutter-start));
  padding: 16px var(--gutter-end) 16px var(--gutter-start);
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1.1875rem;
}

.banner bdi {
  font-weight: 700;
}

.attestation {
  margin: 0;
}

.attestation.faulty {
  box-shadow: 0 0 0 2px var(--bad);
}

.field-label {
  margin-bottom: 0;
}

.not-me {
  --padding-start: 0;
  --padding-end: 0;
  font-size: 0.9375rem;
  text-align: start;
}

/* Stays in view, so that the first part of the form does not look like the whole. */
.hand-back {
  position: sticky;
  /* On iOS, Ionic pads the page by the keyboard's height. */
  bottom: calc(-1 * (var(--padding-bottom) + var(--keyboard-offset)));
  z-index: 3;
  margin: 0 calc(-1 * var(--gutter-end)) calc(-1 * var(--padding-bottom))
    calc(-1 * var(--gutter-start));
}

/* A keyboard has taken the room, so the button waits below the last field. */
@media (max-height: 540px) {
  :host:has(.box:focus-within) .hand-back {
    position: static;
  }
}
