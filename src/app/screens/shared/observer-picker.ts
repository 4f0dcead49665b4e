import { ChangeDetectionStrategy, Component, computed, input, model, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonSearchbar } from '@ionic/angular/ion-searchbar';
import { nameSearch } from '../../../rules/names';
import type { Observer } from '../../../rules/roster';
import { ROLE_LABELS } from './labels';
import { Paging } from './paging';

@Component({
  selector: 'app-observer-picker',
  imports: [IonButton, IonSearchbar],
  templateUrl: './observer-picker.html',
  styles: `
    label:has(:checked) {
      background: var(--accent-tint);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ObserverPicker {
  readonly observers = input.required<readonly Observer[]>();
  readonly chosen = model<Observer | null>(null);

  /** Built when the search box takes the focus, so that neither the list nor a keystroke waits. */
  protected readonly search = computed(() => nameSearch(this.observers(), (one) => one.fullName));

  protected readonly roles = ROLE_LABELS;
  protected readonly query = signal('');
  protected readonly matches = new Paging(
    computed(() => (this.query() ? this.search()(this.query()) : this.observers())),
    this.query,
  );

  /** Drops a choice that the search hides, so that nobody hands over to a name they cannot see. */
  protected narrow(query: string): void {
    this.query.set(query);
    if (!this.matches.shown().some(({ id }) => id === this.chosen()?.id)) this.chosen.set(null);
  }
}
