import { Component, computed, ElementRef, inject, input, model, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonSearchbar } from '@ionic/angular/ion-searchbar';
import { nameSearch, Observer } from '../../../../rules';
import { injectWorkspace } from '../../../records/workspaces';
import { Paging } from '../page/paging';
import { RowText } from '../page/row-text';
import * as words from '../words';

const RECENT_COUNT = 5;

@Component({
  selector: 'app-observer-picker',
  imports: [IonButton, IonSearchbar, RowText],
  templateUrl: './observer-picker.html',
  // Tall enough to scroll to the top, however few match.
  host: { style: 'display: block; min-height: 100%' },
})
export class ObserverPicker {
  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly observations = injectWorkspace().observations;

  readonly observers = input.required<readonly Observer[]>();
  readonly chosen = model<Observer | null>(null);

  protected readonly recent = computed(() => {
    const byId = new Map(this.observers().map((observer) => [observer.id, observer]));
    const used = this.observations().flatMap(({ observerId = '' }) => byId.get(observerId) ?? []);
    return [...new Set(used)].slice(0, RECENT_COUNT);
  });
  private readonly ordered = computed(() => [...new Set([...this.recent(), ...this.observers()])]);
  /** Built when the search box takes the focus, so that neither the list nor a keystroke waits. */
  protected readonly search = computed(() => nameSearch(this.ordered(), (one) => one.fullName));

  protected readonly words = words;
  protected readonly query = signal('');
  protected readonly matches = new Paging(
    () => (this.query() ? this.search()(this.query()) : this.ordered()),
    this.query,
  );

  /** Drops a choice that the search hides, so that nobody hands over to a name they cannot see. */
  protected narrow(query: string): void {
    this.query.set(query);
    // Leaves the room above the keyboard to the matches.
    this.element.scrollIntoView();
    if (!this.matches.shown().some(({ id }) => id === this.chosen()?.id)) this.chosen.set(null);
  }
}
