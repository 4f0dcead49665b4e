:root {
  --ground: #f2f2f7;
  --surface: #fff;
  --surface-rgb: 255, 255, 255;
  --pressed: #e2e2e9;
  --line: #d8d8df;
  --field-line: #85858f;
  --ink: #111114;
  --muted: #5c5c66;
  --accent: #0b5cd5;
  --on-accent: #fff;
  --lead: #0b5cd5;
  --good: #176b35;
  --waiting: #7d4e00;
  --bad: #b3201a;
  --accent-tint: #e6effc;
  --good-tint: #dff5e5;
  --waiting-tint: #fff0cc;
  --bad-tint: #fde6e4;
  --overlay: #fff;
  --ion-background-color-rgb: 242, 242, 247;
  --ion-text-color-rgb: 17, 17, 20;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #000;
    --surface: #1c1c1e;
    --surface-rgb: 28, 28, 30;
    --pressed: #333338;
    --line: #38383c;
    --field-line: #7c7c86;
    --ink: #f5f5f7;
    --muted: #a6a6b0;
    --accent: #6cabff;
    --on-accent: #04142e;
    --lead: #17489c;
    --good: #5fd68a;
    --waiting: #ffc45c;
    --bad: #ff8f87;
    --accent-tint: #172a47;
    --good-tint: #12331e;
    --waiting-tint: #382a0a;
    --bad-tint: #401815;
    --overlay: #303034;
    --ion-background-color-rgb: 0, 0, 0;
    --ion-text-color-rgb: 245, 245, 247;
  }
}

app-observer-mode {
  color-scheme: dark;
  --ground: #0c2150;
  --surface: #18336e;
  --pressed: #264587;
  --line: #34528f;
  --field-line: #8aa2d4;
  --ink: #fff;
  --muted: #c2d0ee;
  --accent: #ffc845;
  --on-accent: #0c2150;
  --bad: #ffb8b2;
  --accent-tint: #264587;
  --bad-tint: #5c1a24;
}

/* Repeated on Observer Mode, since a variable resolves where it is declared. */
:root,
app-observer-mode {
  --ion-background-color: var(--ground);
  --ion-text-color: var(--ink);
  --ion-border-color: var(--line);
  --ion-color-primary: var(--accent);
  --ion-color-primary-contrast: var(--on-accent);
  --ion-color-primary-shade: var(--accent);
  --ion-color-primary-tint: var(--accent);
  --ion-text-color-step-150: var(--ink);
  --ion-text-color-step-300: var(--muted);
  --ion-text-color-step-350: var(--muted);
  --ion-text-color-step-400: var(--muted);
  --ion-text-color-step-500: var(--muted);
  --ion-text-color-step-700: var(--muted);
  --ion-background-color-step-150: var(--pressed);
  --ion-background-color-step-300: var(--pressed);
  color: var(--ink);
}
