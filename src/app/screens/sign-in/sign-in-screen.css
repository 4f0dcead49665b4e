main {
  display: grid;
  flex: 1;
  line-height: 1.35;
  overflow: auto;
  background: var(--ground);
  grid-template: 1fr auto / minmax(0, 420px);
  justify-content: center;
  padding: var(--ion-safe-area-top, 0) 16px 0;
}

.centred {
  align-self: center;
  padding-block: 24px;
}

/* Stays in view when large text makes the page scroll. */
.action {
  position: sticky;
  bottom: 0;
  padding: 12px 0 calc(24px + var(--ion-safe-area-bottom, 0px));
  background: var(--ground);
}

h1 {
  margin: 8px 0 0;
  font-size: min(2rem, 15vw);
  font-weight: 700;
}

@media (min-width: 700px) {
  main {
    grid-template-rows: none;
    align-content: center;
  }
}
