import {
  afterRenderEffect,
  Component,
  computed,
  ElementRef,
  inject,
  Injectable,
  signal,
  viewChild,
} from '@angular/core';
import { NavigationStart, Router } from '@angular/router';

export interface Question {
  readonly header: string;
  readonly message: string;
  /** The safe answer: it comes first, has the focus, and is what Escape gives. */
  readonly decline: string;
  readonly accept: string;
}

/** Read for as long as it is on show, so its words follow the facts. Null withdraws it. */
type LiveQuestion = () => Question | null;

@Injectable({ providedIn: 'root' })
export class Confirmation {
  private readonly asked = signal<{ read: LiveQuestion; tell(yes: boolean): void } | null>(null);

  readonly question = computed(() => this.asked()?.read() ?? null);

  constructor() {
    inject(Router).events.subscribe((event) => {
      if (event instanceof NavigationStart) this.answer(false);
    });
  }

  ask(read: LiveQuestion): Promise<boolean> {
    this.answer(false);
    return new Promise((tell) => this.asked.set({ read, tell }));
  }

  answer(yes: boolean): void {
    this.asked()?.tell(yes);
    this.asked.set(null);
  }
}

@Component({
  selector: 'app-confirmation',
  template: `
    @let asked = confirmation.question();
    <dialog
      #dialog
      role="alertdialog"
      aria-labelledby="question"
      aria-describedby="stakes"
      (close)="dialog.open || confirmation.answer(false)"
    >
      <h2 id="question">{{ asked?.header }}</h2>
      <p id="stakes" aria-live="polite">{{ asked?.message }}</p>
      <button type="button" class="safe" (click)="confirmation.answer(false)">
        {{ asked?.decline }}
      </button>
      <button type="button" (click)="confirmation.answer(true)">{{ asked?.accept }}</button>
    </dialog>
  `,
  styleUrl: './confirmation.css',
})
export class ConfirmationDialog {
  private readonly dialog = viewChild.required<ElementRef<HTMLDialogElement>>('dialog');

  protected readonly confirmation = inject(Confirmation);

  constructor() {
    afterRenderEffect(() => {
      const dialog = this.dialog().nativeElement;
      if (!this.confirmation.question()) dialog.close();
      else if (!dialog.open) dialog.showModal();
    });
  }
}
