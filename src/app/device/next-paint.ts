import { animationFrames, delay, Observable, take } from 'rxjs';

/** Emits once the next frame is on the screen. A frame's own callbacks run before its paint. */
export function nextPaint(): Observable<unknown> {
  return animationFrames().pipe(take(1), delay(0));
}
