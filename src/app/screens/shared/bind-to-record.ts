import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { AbstractControl } from '@angular/forms';
import { injectWorkspace } from '../../records/workspaces';
import type { Autosave } from './autosave';

/** Fills a form from a stored record, follows other tabs' writes to it, and saves each edit. */
export function bindToRecord(
  form: AbstractControl,
  id: string,
  autosave: Autosave,
  save: () => Promise<unknown>,
): void {
  const { store } = injectWorkspace();
  // Filling must notify the fields, but saving it would echo between two tabs for ever.
  let filling = false;
  const fill = (): void => {
    filling = true;
    form.reset(store.get(id));
    filling = false;
  };

  fill();
  form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => {
    if (!filling) void save();
  });
  store.changedElsewhere.pipe(takeUntilDestroyed()).subscribe((changedId) => {
    // After a failed write, the form holds the only copy of its text.
    if (changedId === id && autosave.state() !== 'failed') fill();
  });
}
