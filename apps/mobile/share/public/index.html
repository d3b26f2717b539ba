<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Read the chords and lyrics in any key. No account needed." />
    <meta name="robots" content="noindex, nofollow" />
    <title>Shared with you on %WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* The colors of src/theme/colors.ts, until the bundle runs. */
      body {
        margin: 0;
        overflow: hidden;
        background-color: #0d0b08;
        color: #f4f1ed;
      }
      @media (prefers-color-scheme: light) {
        body {
          background-color: #faf8f5;
          color: #0d0b08;
        }
      }
      /* A swipe in a chart must not trigger pull-to-refresh. */
      html {
        overscroll-behavior: none;
      }
    </style>
  </head>
  <body>
    <noscript>Standlight needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
