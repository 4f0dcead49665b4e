import { computed, DestroyRef, inject, Injectable, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { AbstractControl } from '@angular/forms';
import type { Change } from '../../../../rules';
import { injectWorkspace } from '../../../records/workspaces';
import { troubleOf, TROUBLES } from '../../../school/trouble';
import { Confirmation } from '../page/confirmation';

/** A screen's writes. The screen provides it, and its page shows a failure. */
@Injectable()
export class Autosave {
  private readonly workspace = injectWorkspace();
  private readonly confirmation = inject(Confirmation);
  private readonly destroyed = inject(DestroyRef);
  /** How the latest write ended. Null until one has, and while one follows a success. */
  private readonly outcome = signal<'saved' | { error: unknown } | null>(null);
  private latest: Promise<void> | null = null;
  private id = '';
  private edits = (): Change[] => [];

  readonly status = computed(() => (this.outcome() === 'saved' ? 'Saved on this device' : ''));
  /** The error is shown and not logged, since it can quote the text. */
  readonly failure = computed(() => {
    const outcome = this.outcome();
    if (!outcome || outcome === 'saved') return null;
    const trouble = troubleOf(outcome.error);
    const remedy = trouble === 'full' ? 'Free some space' : String(outcome.error);
    const advice = `${remedy}. Keep this screen open, and try again.`;
    return { cause: TROUBLES[trouble].toLowerCase(), advice };
  });

  /** Fills a form from a stored record, follows other tabs' writes to it, and saves each edit. */
  bind(form: AbstractControl, id: string, edits: () => Change[]): void {
    this.id = id;
    this.edits = edits;
    // Filling must notify the fields, but saving it would echo between two tabs for ever.
    let filling = false;
    const fill = (): void => {
      filling = true;
      form.reset(this.workspace.record(id));
      filling = false;
    };
    fill();
    form.valueChanges.pipe(takeUntilDestroyed(this.destroyed)).subscribe(() => {
      if (!filling) void this.save();
    });
    const elsewhere = this.workspace.changedElsewhere.pipe(takeUntilDestroyed(this.destroyed));
    elsewhere.subscribe((changedId) => {
      // After a failed write, the form holds the only copy of its text.
      if (changedId === id && !this.failure()) fill();
    });
  }

  /** Each write carries all the text, so one that succeeds makes up for any that failed. */
  save(...then: Change[]): Promise<boolean> {
    return this.track(this.workspace.change(this.id, ...this.edits(), ...then));
  }

  /** If the text cannot be saved, asks, and then closes without it. Resolves to whether to leave. */
  async saveAndClose(close: Change): Promise<boolean> {
    if (await this.save(close)) return true;
    const leave = await this.confirmation.ask(() => ({
      header: 'The latest text is not saved',
      message: `If you leave now, the unsaved part is lost: ${this.failure()?.cause}.`,
      decline: 'Stay',
      accept: 'Leave anyway',
    }));
    if (leave) await this.track(this.workspace.change(this.id, close));
    return leave;
  }

  /** Resolves to whether the write succeeded. */
  async track(write: Promise<void>): Promise<boolean> {
    this.latest = write;
    if (this.outcome() === 'saved') this.outcome.set(null);
    const outcome = await write.then(() => 'saved' as const).catch((error: unknown) => ({ error }));
    if (this.latest === write) this.outcome.set(outcome);
    return outcome === 'saved';
  }
}
