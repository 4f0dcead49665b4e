import { CONTENT_POLICY } from '../src/server/http/protections';

/** The app's page as the phone shells load it: from the device, with a service elsewhere. */
export function phonePage(html: string, serviceOrigin: string): string {
  const policy = Object.entries({ ...CONTENT_POLICY, 'connect-src': ["'self'", serviceOrigin] })
    .map(([directive, sources]) => `${directive} ${sources.join(' ')}`)
    .join('; ');
  return html.replace(
    '<title>',
    `<meta name="service-url" content="${serviceOrigin}">
    <meta http-equiv="Content-Security-Policy" content="${policy}">
    <title>`,
  );
}
