import { animationFrames, concat, delay, fromEvent, last, Observable, take } from 'rxjs';

/** Emits once the next screen has been painted. Work that waits for this does not slow the start. */
export function screenPainted(): Observable<unknown> {
  const entered = fromEvent(document, 'ionViewDidEnter', { capture: true }).pipe(take(1));
  // A frame's callbacks run before its paint, and the task after them runs after it.
  return concat(entered, animationFrames().pipe(take(1))).pipe(last(), delay(0));
}
