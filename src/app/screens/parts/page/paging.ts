import { computed, linkedSignal } from '@angular/core';

const PAGE_SIZE = 15;

/** The first part of a long list, so that drawing it costs the same however long it grows. */
export class Paging<T> {
  private readonly items = computed(() => this.list());
  private readonly limit = linkedSignal({
    source: () => this.filter(),
    computation: () => PAGE_SIZE,
  });

  readonly shown = computed(() => this.items().slice(0, this.limit()));
  readonly hiddenCount = computed(() => this.items().length - this.shown().length);

  /** A change of `filter` goes back to the first page. */
  constructor(
    private readonly list: () => readonly T[],
    private readonly filter: () => unknown,
  ) {}

  showMore(): void {
    this.limit.update((limit) => limit + PAGE_SIZE);
  }
}
