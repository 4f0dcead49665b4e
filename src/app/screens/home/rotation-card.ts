import { Component, computed, input } from '@angular/core';
import { formatDay, formatSpan } from '../../../rules/days';
import { Phase, progressOf } from '../../../rules/progress';
import type { Rotation } from '../../../rules/roster';
import { injectWorkspace } from '../../records/workspaces';

@Component({
  selector: 'app-rotation-card',
  templateUrl: './rotation-card.html',
  styleUrl: './rotation-card.css',
  host: {
    '[class]': 'phase()',
    '[class.lead]': "phase() === 'current' && progress().required > 0",
  },
})
export class RotationCard {
  private readonly workspace = injectWorkspace();

  readonly rotation = input.required<Rotation>();
  readonly phase = input.required<Phase>();

  protected readonly progress = computed(() =>
    progressOf(this.rotation(), this.workspace.observations()),
  );
  /** Until the history has loaded once, "0 / 5" could be a lie. */
  protected readonly showsCount = computed(
    () => this.workspace.historyIsLoaded() && this.progress().required > 0,
  );
  protected readonly dates = computed(() => {
    if (this.phase() === 'current') return `Ends ${formatDay(this.rotation().endDate)}`;
    return formatSpan(this.rotation());
  });
  protected readonly standing = computed(() => {
    const { completed, required, complete } = this.progress();
    const { isCore, active } = this.rotation();
    if (required === 0) return { words: 'No observations required' };
    if (!this.showsCount()) return { words: 'Count not loaded yet' };
    if (complete) return { words: 'Complete', tone: 'good' };
    const left = required - completed;
    if (this.phase() === 'upcoming') return { words: 'Not started' };
    if (this.phase() === 'current')
      return { words: `${left} to go${active ? '' : '; not open for observations'}` };
    return isCore
      ? { words: `Ended ${left} short of the requirement`, tone: 'bad' }
      : { words: 'Ended' };
  });
}
