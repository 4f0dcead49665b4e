import { EnvironmentInjector, inject, Injectable } from '@angular/core';

export interface Question {
  readonly header: string;
  readonly message: string;
  /** The safe answer: it comes first, has the focus, and is what Escape gives. */
  readonly decline: string;
  readonly accept: string;
}

@Injectable({ providedIn: 'root' })
export class Confirmation {
  private readonly injector = inject(EnvironmentInjector);
  private asking = false;

  /** A question asked while another is on show is declined, so a double tap asks once. */
  async ask(question: Question): Promise<boolean> {
    if (this.asking) return false;
    this.asking = true;
    try {
      return await this.present(question);
    } finally {
      this.asking = false;
    }
  }

  private async present({ header, message, decline, accept }: Question): Promise<boolean> {
    const { AlertController } = await import('@ionic/angular/alert-controller');
    const alert = await this.injector.get(AlertController).create({
      header,
      message,
      buttons: [
        { text: decline, role: 'cancel' },
        { text: accept, role: 'destructive' },
      ],
    });
    const answer = alert.onWillDismiss();
    await alert.present();
    alert.querySelector<HTMLElement>('.alert-button-role-cancel')?.focus();
    return (await answer).role === 'destructive';
  }
}
