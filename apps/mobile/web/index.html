<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Your songs and setlists, in your key, on every stage." />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* The splash screen's color, until the app knows the user's theme. */
      body {
        margin: 0;
        overflow: hidden;
        background-color: #0d0b08;
        color: #f4f1ed;
      }
      /* A swipe in a chart must not trigger pull-to-refresh. */
      html {
        overscroll-behavior: none;
      }
      /* As on a phone, an icon keeps its size beside long text. */
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <noscript>Standlight needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
