import type { FastifyReply } from 'fastify';

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The few pages that the service shows itself, in the browser during sign-in. */
export function sendPage(reply: FastifyReply, title: string, bodyHtml: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)}</title>
  <link rel="icon" href="/icon.svg">
  <style>
    :root { color-scheme: light dark; font: 1.0625rem/1.45 system-ui, sans-serif }
    main { max-width: 26rem; margin: 3rem auto; padding: 0 16px; overflow-wrap: anywhere }
    h1 { font-size: 1.5rem; line-height: 1.2 }
    a, button { display: block; box-sizing: border-box; width: 100%; margin: 12px 0;
      padding: 14px; border: 0; border-radius: 12px; background: #0b5cd5; color: #fff;
      font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
  </style>
  <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
</html>`);
}
