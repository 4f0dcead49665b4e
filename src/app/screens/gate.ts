import { computed, effect, inject, Injectable, untracked } from '@angular/core';
import { Router, UrlTree } from '@angular/router';
import { Workspaces } from '../records/workspaces';
import { Session } from '../school/session';

/** Holds the app on Observer Mode while that is locked, and else on Sign-in when that is due. */
@Injectable({ providedIn: 'root' })
export class Gate {
  private readonly router = inject(Router);
  private readonly session = inject(Session);
  private readonly workspaces = inject(Workspaces);

  private readonly onlyAddress = computed(() => {
    const account = this.session.account();
    if (!account) return '/sign-in';
    const workspace = this.workspaces.current();
    const lockedId = workspace?.user === account.user && workspace.store.lockedId();
    if (lockedId) return `/observer/${lockedId}`;
    return this.session.refused() ? '/sign-in' : null;
  });

  constructor() {
    effect(() => {
      const address = this.onlyAddress();
      if (address) untracked(() => void this.router.navigateByUrl(address, { replaceUrl: true }));
    });
  }

  async admit(address: string): Promise<true | UrlTree> {
    await this.workspaces.open();
    const only = this.onlyAddress();
    return only === null || only === address || this.router.parseUrl(only);
  }

  mayLeaveFor(address: string): boolean {
    const only = this.onlyAddress();
    return !only?.startsWith('/observer/') || only === address;
  }
}
