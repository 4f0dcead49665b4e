import { effect, inject, Injectable, signal } from '@angular/core';
import { asyncScheduler, merge, of, subscribeOn } from 'rxjs';
import { LearnerStorage } from '../device/learner-storage';
import { networkChanges } from '../device/network';
import { askToKeepStorage, DEVICE_STORAGE } from '../device/preferences';
import { resumes } from '../device/shell';
import { injectSchoolApi } from '../school/inject-school-api';
import { Account, Session } from '../school/session';
import { Workspace } from './workspace';

const FIRST_SCREEN_MS = 500;

/** Keeps one workspace open for whoever is signed in. */
@Injectable({ providedIn: 'root' })
export class Workspaces {
  private readonly apiFor = injectSchoolApi();
  private readonly storage = inject(DEVICE_STORAGE);
  private readonly session = inject(Session);
  private readonly latest = signal<Workspace | null>(null);
  private opening: { account: Account; done: Promise<void> } | null = null;

  readonly current = this.latest.asReadonly();

  constructor() {
    effect(() => {
      if (!this.session.account()) this.latest()?.close();
    });
  }

  async open(): Promise<void> {
    const account = this.session.account();
    if (account && account !== this.opening?.account) {
      this.opening = { account, done: this.openFor(account) };
    }
    await this.opening?.done;
  }

  private async openFor({ token, user }: Account): Promise<void> {
    const api = this.apiFor(token);
    const workspace = new Workspace(user, api, new LearnerStorage(this.storage, user.id));
    await workspace.open();
    this.latest.set(workspace);

    const wakeUps = merge(of('launch'), networkChanges(), resumes());
    // With a cache to show, the first screen is drawn before any work on the network begins.
    const isCached = workspace.rotations.value() && workspace.history.value();
    workspace.refreshOn(
      isCached ? wakeUps.pipe(subscribeOn(asyncScheduler, FIRST_SCREEN_MS)) : wakeUps,
    );
    askToKeepStorage();
  }
}

/** For screens, which the routes create only once a workspace is open. */
export function injectWorkspace(): Workspace {
  const workspace = inject(Workspaces).current();
  if (!workspace) throw new Error('No learner is signed in');
  return workspace;
}
