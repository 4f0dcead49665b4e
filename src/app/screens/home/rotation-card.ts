import { Component, computed, input } from '@angular/core';
import { Phase, progressOf, Rotation } from '../../../rules';
import { injectWorkspace } from '../../records/workspaces';
import * as words from '../parts/words';

@Component({
  selector: 'app-rotation-card',
  templateUrl: './rotation-card.html',
  styleUrl: './rotation-card.css',
  host: { '[class]': 'phase()', '[class.lead]': 'leads()' },
})
export class RotationCard {
  private readonly observations = injectWorkspace().observations;

  readonly rotation = input.required<Rotation>();
  readonly phase = input.required<Phase>();

  protected readonly historyIsLoaded = injectWorkspace().historyIsLoaded;
  protected readonly words = words;
  protected readonly progress = computed(() => progressOf(this.rotation(), this.observations()));
  private readonly isCounted = computed(() => this.progress().required > 0);
  protected readonly leads = computed(() => this.phase() === 'current' && this.isCounted());
  /** Until the history has loaded once, "0 / 5" could be a lie. */
  protected readonly showsCount = computed(() => this.isCounted() && this.historyIsLoaded());
  protected readonly standing = computed(() => {
    const { completed, required, complete } = this.progress();
    const { isCore, active } = this.rotation();
    if (required === 0) return { text: 'No observations required' };
    if (!this.showsCount()) return { text: 'Count not loaded yet' };
    if (complete) return { text: 'Complete', tone: 'good' };
    const left = required - completed;
    if (active || this.leads()) return { text: `${left} to go` };
    if (this.phase() === 'upcoming') return { text: '' };
    if (!isCore) return { text: 'Ended' };
    return { text: `Ended ${left} short of the requirement`, tone: 'bad' };
  });
  /** Said whenever the dates would lead the learner to expect the opposite. */
  protected readonly surprise = computed(() => {
    const { active } = this.rotation();
    if (active === (this.phase() === 'current')) return null;
    return active ? 'Open to observations' : 'Closed to observations';
  });
}
