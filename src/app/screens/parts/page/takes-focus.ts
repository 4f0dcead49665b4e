import { afterNextRender, Directive, ElementRef, inject } from '@angular/core';

/** For what heads new content on the same page, so that scroll, keyboard and screen reader follow. */
@Directive({ selector: '[appTakesFocus]', host: { tabindex: '-1' } })
export class TakesFocus {
  constructor() {
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterNextRender(() => {
      element.focus({ preventScroll: true });
      void element.closest('ion-content')?.scrollToTop();
    });
  }
}
