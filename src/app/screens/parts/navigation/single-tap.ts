/** Covers a slow double tap, and is too small in place to catch a tap on the next control. */
const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_PX = 40;
/** Where tapping again means something: to select text, turn another month or go further back. */
const REPEATABLE =
  'textarea, input:not([type=radio], [type=checkbox]), [part~=navigation-button], .back';

/** Drops the second half of a double tap, which would land on whatever the first one put there. */
export function ignoreSecondTaps(): void {
  let first: { time: number; x: number; y: number } | null = null;
  let isSecond = false;

  const judge = ({ timeStamp, clientX, clientY }: PointerEvent): void => {
    isSecond =
      first !== null &&
      timeStamp - first.time < DOUBLE_TAP_MS &&
      Math.hypot(clientX - first.x, clientY - first.y) < DOUBLE_TAP_PX;
  };
  const admit = (event: MouseEvent): void => {
    // Keyboards and screen readers click without a pointer.
    if (event.detail === 0) return;
    if (isSecond) {
      event.preventDefault();
      event.stopImmediatePropagation();
    } else if (event.type === 'click') {
      const isRepeatable = event
        .composedPath()
        .some((part) => part instanceof Element && part.matches(REPEATABLE));
      first = isRepeatable ? null : { time: event.timeStamp, x: event.clientX, y: event.clientY };
    }
  };

  // A key that is held down would press a button again and again.
  document.addEventListener('keydown', (event) => {
    const isOnButton = event.composedPath()[0] instanceof HTMLButtonElement;
    if (isOnButton && event.repeat && event.key === 'Enter') event.preventDefault();
  });
  document.addEventListener('pointerdown', judge, true);
  // It is the press that moves the focus and opens a select.
  document.addEventListener('mousedown', admit, true);
  document.addEventListener('click', admit, true);
}
