import { signal } from '@angular/core';
import type { Question } from './confirmation';

export const UNSAVED_TEXT: Question = {
  header: 'The latest text is not saved',
  message: "This device's storage is full. If you leave now, the unsaved part is lost.",
  decline: 'Stay',
  accept: 'Leave anyway',
};

export type SaveState = 'untouched' | 'saving' | 'saved' | 'failed';

/** Tracks a screen's writes, so that it says "Saved" only when the latest one has succeeded. */
export class Autosave {
  private readonly current = signal<SaveState>('untouched');
  private latest: Promise<void> | null = null;

  readonly state = this.current.asReadonly();

  /** Resolves to whether the write succeeded. */
  async track(write: Promise<void>): Promise<boolean> {
    this.latest = write;
    if (this.current() !== 'failed') this.current.set('saving');
    const saved = await write.then(
      () => true,
      () => false,
    );
    if (this.latest === write) this.current.set(saved ? 'saved' : 'failed');
    return saved;
  }
}
