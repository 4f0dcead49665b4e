import { afterNextRender, Directive, ElementRef, inject } from '@angular/core';

/** For a heading that replaces a page's content, so that keyboards and screen readers follow. */
@Directive({ selector: '[appTakesFocus]', host: { tabindex: '-1' } })
export class TakesFocus {
  constructor() {
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterNextRender(() => element.focus());
  }
}
