import { computed, effect, inject, Injectable, untracked } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { Router, UrlTree } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { map } from 'rxjs';
import { awaitsPlan } from '../../../../rules';
import { Workspaces } from '../../../records/workspaces';
import { Session } from '../../../school/session';

const OBSERVER_MODE = '/observer/';

/** Opens and closes Observer Mode as its stored lock says, and leads to Sign-in when that is due. */
@Injectable({ providedIn: 'root' })
export class Gate {
  private readonly router = inject(Router);
  private readonly session = inject(Session);
  private readonly workspaces = inject(Workspaces);

  constructor() {
    const navigation = inject(NavController);
    const address = toSignal(this.router.events.pipe(map(() => this.router.url)));
    const detour = computed(() => this.detourFrom(address() ?? this.router.url));
    effect(() => {
      const to = detour();
      if (to) untracked(() => void navigation.navigateRoot(to, { replaceUrl: true }));
    });
  }

  async admit(address: string): Promise<true | UrlTree> {
    await this.workspaces.open();
    const detour = this.detourFrom(address);
    return detour === null || this.router.parseUrl(detour);
  }

  mayLeaveFor(address: string): boolean {
    return !this.detourFrom(address)?.startsWith(OBSERVER_MODE);
  }

  /** Where the app must be in place of `address`, or null if it may be there. */
  private detourFrom(address: string): string | null {
    const only = this.onlyAddress();
    if (only) return only === address ? null : only;
    if (!address.startsWith(OBSERVER_MODE)) return null;
    const record = this.workspaces.current()?.record(address.slice(OBSERVER_MODE.length));
    return record && awaitsPlan(record) ? `/plan/${record.id}` : '/home';
  }

  private onlyAddress(): string | null {
    const lockedId = this.workspaces.current()?.lockedId();
    if (lockedId) return OBSERVER_MODE + lockedId;
    const { account, refused, signingOut } = this.session;
    return !account() || (refused() && !signingOut()) ? '/sign-in' : null;
  }
}
