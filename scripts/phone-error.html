<!doctype html>
<!-- Shown by an Android WebView too old for the app, and by either shell if the app fails to load. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Clinical Feedback cannot start</title>
    <style>
      body {
        max-width: 26rem;
        margin: 5rem auto;
        padding: 0 24px;
        background: #f2f2f7;
        color: #111114;
        font:
          1.0625rem/1.45 system-ui,
          sans-serif;
      }
      h1 {
        font-size: 1.5rem;
        line-height: 1.2;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
          color: #f5f5f7;
        }
      }
    </style>
  </head>
  <body>
    <main>
      <img src="icon.svg" alt="" width="64" height="64" />
      <h1>Clinical Feedback cannot start</h1>
      <p>On Android, update “Android System WebView” and Chrome in the Play Store.</p>
      <p>Then close this app fully and open it again.</p>
      <p>Do not uninstall the app: that deletes any feedback you have not sent.</p>
    </main>
  </body>
</html>
