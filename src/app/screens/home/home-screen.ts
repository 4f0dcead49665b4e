import { Component, computed, inject } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { IonFooter } from '@ionic/angular/ion-footer';
import { NavController } from '@ionic/angular/nav-controller';
import { interval, map, merge } from 'rxjs';
import { phaseOf, today } from '../../../rules';
import { resumes } from '../../device/shell';
import { injectWorkspace } from '../../records/workspaces';
import { Page } from '../parts/page/page';
import { whyNotLoaded } from '../parts/words';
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
  imports: [IonButton, IonFooter, Page, RotationCard, SignOutButton, UnfinishedWork],
  templateUrl: './home-screen.html',
})
export class HomeScreen {
  private readonly navigation = inject(NavController);
  /** The app can stay open, or asleep, across midnight. */
  private readonly ticks = merge(interval(60_000), resumes());
  private readonly today = toSignal(this.ticks.pipe(map(today)), { initialValue: today() });

  protected readonly workspace = injectWorkspace();
  protected readonly whyNotLoaded = whyNotLoaded;

  protected readonly sections = computed(() => {
    const all = this.workspace.rotations() ?? [];
    return SECTIONS.map(({ phase, title }) => {
      const rotations = all.filter((one) => phaseOf(one, this.today()) === phase);
      // The service puts active and core rotations first. The others lead with the nearest.
      if (phase === 'upcoming') rotations.sort((a, b) => a.startDate.localeCompare(b.startDate));
      if (phase === 'ended') rotations.sort((a, b) => b.endDate.localeCompare(a.endDate));
      return { phase, title, rotations };
    }).filter(({ rotations }) => rotations.length > 0);
  });

  protected open(address: string): void {
    void this.navigation.navigateForward(address);
  }
}
