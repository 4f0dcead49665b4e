import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonProgressBar } from '@ionic/angular/ion-progress-bar';
import type { RotationProgress } from '../../../rules/progress';
import type { Rotation } from '../../../rules/roster';

@Component({
  selector: 'app-rotation-row',
  imports: [IonProgressBar],
  templateUrl: './rotation-row.html',
  styles: `
    :host {
      display: grid;
      gap: 8px;
      padding: 14px 16px;
    }
    h2 {
      margin: 0;
      font-size: inherit;
      font-weight: 600;
    }
    .count {
      font-size: 1.375rem;
      font-variant-numeric: tabular-nums;
      line-height: 1;
    }
    ion-progress-bar {
      --background: var(--pressed);
      --progress-background: var(--tone, var(--accent));
      height: 8px;
      border-radius: 4px;
    }
    .spread .secondary {
      flex: 1 0 auto;
      max-width: 100%;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RotationRow {
  readonly rotation = input.required<Rotation>();
  readonly progress = input.required<RotationProgress>();
  /** False until the history has loaded once: "0 / 5" could then be a lie. */
  readonly countIsKnown = input.required<boolean>();

  protected readonly showsCount = computed(
    () => this.countIsKnown() && this.progress().required > 0,
  );
  protected readonly filled = computed(() =>
    Math.min(1, this.progress().completed / this.progress().required),
  );
  protected readonly kind = computed(() => {
    const { isCore, active, startDate } = this.rotation();
    const kind = isCore ? 'Core rotation' : 'Elective';
    if (active) return kind;
    return `${kind} · ${Date.parse(startDate) > Date.now() ? 'Not started' : 'Ended'}`;
  });
}
