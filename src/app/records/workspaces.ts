import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { merge, of } from 'rxjs';
import { networkChanges } from '../device/network';
import { askToKeepStorage, DEVICE_STORAGE } from '../device/preferences';
import { screenPainted } from '../device/screen-painted';
import { resumes } from '../device/shell';
import { Account, Session } from '../school/session';
import { Workspace } from './workspace';

/** Keeps one workspace open for whoever is signed in. */
@Injectable({ providedIn: 'root' })
export class Workspaces {
  private readonly storage = inject(DEVICE_STORAGE);
  private readonly session = inject(Session);
  private readonly latest = signal<{ account: Account; workspace: Workspace } | null>(null);
  private opening: { account: Account; done: Promise<void> } | null = null;

  readonly current = computed(() => {
    const latest = this.latest();
    return latest?.account === this.session.account() ? latest.workspace : null;
  });

  constructor() {
    effect(() => {
      if (!this.current()) this.latest()?.workspace.close();
    });
  }

  async open(): Promise<void> {
    const account = this.session.account();
    if (account && account !== this.opening?.account) {
      this.opening = { account, done: this.openFor(account) };
    }
    await this.opening?.done;
  }

  private async openFor(account: Account): Promise<void> {
    const { token, user } = account;
    const workspace = new Workspace(
      user,
      this.session.apiFor(token),
      this.storage.ofLearner(user.id),
    );
    await workspace.open();
    this.latest.set({ account, workspace });

    // With a cache to show, the first screen is drawn before any work on the network begins.
    const isCached = workspace.rotations() && workspace.historyIsLoaded();
    const start = isCached ? screenPainted() : of('now');
    workspace.refreshOn(merge(start, networkChanges(), resumes()));
    askToKeepStorage();
  }
}

/** For screens, which the routes create only once a workspace is open. */
export function injectWorkspace(): Workspace {
  const workspace = inject(Workspaces).current();
  if (!workspace) throw new Error('No learner is signed in');
  return workspace;
}
