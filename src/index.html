<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Clinical Feedback</title>
    <base href="/" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" href="icon.svg" />
  </head>
  <body>
    <app-root></app-root>
    <noscript>Clinical Feedback needs JavaScript.</noscript>
  </body>
</html>
