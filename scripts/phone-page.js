/** The app's page as the phone shells load it: from the device, with a service elsewhere. */
export function phonePage(html, serviceOrigin) {
  const policy = `default-src 'self'; connect-src 'self' ${serviceOrigin}; style-src 'self' 'unsafe-inline'; img-src 'self' data:; object-src 'none'`;
  return html.replace(
    '<title>',
    `<meta name="service-url" content="${serviceOrigin}">
    <meta http-equiv="Content-Security-Policy" content="${policy}">
    <title>`,
  );
}
