import type { WorkboxPlugin } from 'workbox-core';

const STALL_MS = 15_000;

/** Aborts a download once nothing has arrived for a while, however long the whole takes. */
class Watchdog {
  private readonly aborter = new AbortController();
  private timer?: number;

  readonly signal = this.aborter.signal;

  constructor() {
    this.noteProgress();
  }

  noteProgress(): void {
    this.stop();
    this.timer = setTimeout(() => this.aborter.abort(), STALL_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
  }
}

/**
 * Fails an install whose download stalls or has the wrong hash. The hash is checked here, because
 * a request that carries `integrity` shows no progress until its last byte.
 */
export const watchedDownloads: WorkboxPlugin = {
  async requestWillFetch({ request, event, state = {} }) {
    if (event.type !== 'install') return request;
    const watchdog = new Watchdog();
    Object.assign(state, { watchdog, integrity: request.integrity });
    return new Request(request, { integrity: '', signal: watchdog.signal });
  },

  async fetchDidSucceed({ request, response, state }) {
    const watchdog: Watchdog | undefined = state?.['watchdog'];
    if (!watchdog) return response;
    const isRight = async (answer: Response): Promise<boolean> => {
      const progress = new WritableStream({ write: () => watchdog.noteProgress() });
      await answer.clone().body?.pipeTo(progress);
      return (await integrityOf(answer.clone())) === state?.['integrity'];
    };
    try {
      if (await isRight(response)) return response;
      // The browser's cache may keep a wrong answer for a year, and give it at every try.
      const fresh = await fetch(request, { cache: 'reload' });
      if (await isRight(fresh)) return fresh;
      throw new Error(`The answer for ${request.url} is not that file`);
    } finally {
      watchdog.stop();
    }
  },
};

async function integrityOf(response: Response): Promise<string> {
  const hash = await crypto.subtle.digest('SHA-256', await response.arrayBuffer());
  return `sha256-${btoa(String.fromCharCode(...new Uint8Array(hash)))}`;
}
