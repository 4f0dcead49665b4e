import { Component, computed, ElementRef, model, signal, viewChild } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonDatetime } from '@ionic/angular/ion-datetime';
import { dayFromNow, formatDay, isDay } from '../../../rules/days';

const YEARS_AHEAD = 2;

@Component({
  selector: 'app-target-date',
  imports: [IonButton, IonDatetime],
  templateUrl: './target-date.html',
  styles: `
    ion-datetime {
      --background: var(--surface);
      --wheel-fade-background-rgb: var(--surface-rgb);
      --day: min(44px, (100vw - 64px) / 7);
      max-width: none;
      overflow-wrap: normal;
    }
    ion-datetime::part(calendar-day) {
      width: var(--day);
      min-width: var(--day);
      height: var(--day);
    }
    ion-datetime::part(navigation-button) {
      min-width: 44px;
      min-height: 44px;
    }
    /* Seven columns cannot grow as far as the text around them. */
    ion-datetime::part(calendar-day),
    ion-datetime::part(month-year-button),
    ion-datetime::part(navigation-button) {
      font-size: min(1rem, 20px);
    }
  `,
})
export class TargetDate {
  readonly day = model.required<string | null>();

  private readonly toggle = viewChild.required<ElementRef<HTMLElement>>('toggle');

  protected readonly unfolded = signal(false);
  protected readonly earliest = dayFromNow(0);
  protected readonly latest = dayFromNow(YEARS_AHEAD);
  protected readonly formatDay = formatDay;
  protected readonly selection = computed(() => [this.day() ?? []].flat());

  /** The picker adds the tapped day to its selection, or takes it out if it was there. */
  protected pick(selection?: string | string[] | null): void {
    const days = [selection ?? []].flat();
    this.day.set(days.find((day) => day !== this.day() && isDay(day)) ?? null);
  }

  protected clear(): void {
    this.day.set(null);
    this.unfolded.set(false);
    this.toggle().nativeElement.focus();
  }
}
