import { Location, LocationStrategy } from '@angular/common';
import { inject, Injectable } from '@angular/core';

/**
 * Keeps the browser's history a stack of screens: going to one that lies beneath returns to it.
 * Otherwise Done or a swipe would add an entry, and the browser's Back would then lead forward.
 */
@Injectable({ providedIn: 'root' })
export class StackedLocation extends Location {
  constructor() {
    super(inject(LocationStrategy));
  }

  /** The addresses beneath the present one. Each entry carries them, so they outlast a reload. */
  beneath(): string[] {
    return (this.getState() as { beneath?: string[] } | null)?.beneath ?? [];
  }

  override go(path: string, query?: string, state?: object): void {
    const beneath = [...this.beneath(), this.path()];
    if (!this.returnTo(path)) super.go(path, query, { ...state, beneath });
  }

  override replaceState(path: string, query?: string, state?: object): void {
    const beneath = this.beneath();
    if (!this.returnTo(path)) super.replaceState(path, query, { ...state, beneath });
  }

  private returnTo(path: string): boolean {
    const steps = [...this.beneath()].reverse().indexOf(path) + 1;
    if (steps > 0) this.historyGo(-steps);
    return steps > 0;
  }
}
