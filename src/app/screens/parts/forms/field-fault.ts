import {
  afterNextRender,
  afterRenderEffect,
  Directive,
  ElementRef,
  inject,
  Injector,
  input,
} from '@angular/core';

/** Marks a field as faulty, for the eye and for screen readers. */
@Directive({ selector: '[appFieldFault]', host: { '[class.faulty]': 'appFieldFault()' } })
export class FieldFault {
  readonly appFieldFault = input.required<string | null>();

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // Ionic passes ARIA attributes to its inner control only once, so this one is set there.
    afterRenderEffect(() => {
      const faulty = this.appFieldFault() !== null;
      controlOf(host).setAttribute('aria-invalid', String(faulty));
    });
  }
}

/** Gives a function that moves to the page's first fault, once the page has drawn its faults. */
export function injectFaultFocus(): () => void {
  const page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const injector = inject(Injector);
  const focus = (): void => {
    const field = page.querySelector<HTMLElement>('.faulty');
    if (!field) return;
    // The fault is written below its field, which may be taller than the screen.
    field.nextElementSibling?.scrollIntoView({ block: 'center' });
    // Only now, since on an iPhone Ionic scrolls on from where the field is as it takes the focus.
    controlOf(field).focus({ preventScroll: true });
  };
  // A field that has just unfolded cannot take the focus until Ionic shows it, a frame later.
  return () => void afterNextRender(() => requestAnimationFrame(focus), { injector });
}

function controlOf(field: HTMLElement): HTMLElement {
  return field.querySelector<HTMLElement>('textarea, input') ?? field;
}
