ion-toolbar {
  --background: var(--ground);
  --min-height: 55px;
  --padding-start: calc(var(--gutter) - 16px);
  --padding-end: calc(var(--gutter) - 10px);
  border-bottom: 1px solid var(--line);
}

/* The bar's text grows only as far as the platform's own bars let it. */
ion-title {
  font-size: min(1.1875rem, 24px, 6vw);
  letter-spacing: 0;
}

ion-title.ios {
  padding-inline: 48px;
}

ion-title.md {
  padding-inline: 0;
}

ion-title.md:first-child {
  padding-inline-start: 16px;
}

/* A subtitle may wrap, and the bar cannot grow around a title that iOS centres. */
ion-title:has([subtitle]) {
  position: static;
  padding: 4px 0 4px 16px;
  text-align: start;
}

h1 {
  margin: 0;
  font-size: inherit;
  font-weight: 700;
}

/* Ionic ignores taps on a page while it slides. */
.back {
  pointer-events: auto;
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

/* The line being typed stops short of the edge, so that its box and hint show too. */
ion-content::part(scroll) {
  scroll-padding-block: 8px 40px;
}

/* A keyboard leaves too little for a footer, which then scrolls in after the content. */
@media (max-height: 260px) {
  :host {
    overflow-y: auto;
  }

  ion-content {
    min-height: calc(100% - 56px);
  }

  ion-content::part(scroll) {
    overscroll-behavior: auto;
  }
}
