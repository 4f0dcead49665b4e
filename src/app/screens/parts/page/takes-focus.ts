import { afterNextRender, Directive, ElementRef, inject } from '@angular/core';

/** For what heads new content on the same page, so that scroll, keyboard and screen reader follow. */
@Directive({ selector: '[appTakesFocus]', host: { tabindex: '-1' } })
export class TakesFocus {
  constructor() {
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const takeFocus = async (): Promise<void> => {
      // This also waits for a new page's content, in which nothing can be focused before.
      await element.closest('ion-content')?.scrollToTop();
      element.focus({ preventScroll: true });
    };
    afterNextRender(() => void takeFocus());
  }
}
