import { Component, computed, inject } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { interval, map, merge } from 'rxjs';
import { dayFromNow } from '../../../rules/days';
import { phaseOf } from '../../../rules/progress';
import { resumes } from '../../device/shell';
import { injectWorkspace } from '../../records/workspaces';
import { whyNotLoaded } from '../../school/trouble';
import { Page } from '../parts/page/page';
import { RotationCard } from './rotation-card';
import { SignOutButton } from './sign-out-button';
import { UnfinishedWork } from './unfinished-work';

const SECTIONS = [
  { phase: 'current', title: 'Now' },
  { phase: 'upcoming', title: 'Coming up' },
  { phase: 'ended', title: 'Earlier' },
] as const;

@Component({
  selector: 'app-home',
  imports: [IonButton, Page, RotationCard, SignOutButton, UnfinishedWork],
  templateUrl: './home-screen.html',
  styles: `
    .rotations {
      margin: 0 0 24px;
      padding: 0;
      list-style: none;
    }
    .last {
      display: grid;
      gap: 8px;
      text-align: center;
    }
  `,
})
export class HomeScreen {
  /** The app can stay open, or asleep, across midnight. */
  private readonly today = toSignal(
    merge(interval(60_000), resumes()).pipe(map(() => dayFromNow(0))),
    { initialValue: dayFromNow(0) },
  );

  protected readonly workspace = injectWorkspace();
  protected readonly navigation = inject(NavController);
  protected readonly whyNotLoaded = whyNotLoaded;

  protected readonly sections = computed(() =>
    SECTIONS.map(({ phase, title }) => {
      const own = (this.workspace.rotations() ?? []).filter(
        (one) => phaseOf(one, this.today()) === phase,
      );
      // The service puts active and core rotations first. The others lead with the nearest.
      if (phase === 'upcoming') own.sort((a, b) => a.startDate.localeCompare(b.startDate));
      if (phase === 'ended') own.sort((a, b) => b.endDate.localeCompare(a.endDate));
      return { phase, title, rotations: own };
    }).filter(({ rotations }) => rotations.length > 0),
  );
}
