<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* Lists hold the reader's place themselves, and the browser's own correction would double theirs. */
      * {
        overflow-anchor: none;
      }
      /* The pressed look of every control. */
      button:enabled:active {
        opacity: 0.6;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to see live results.</noscript>
    <div id="root"></div>
  </body>
</html>
