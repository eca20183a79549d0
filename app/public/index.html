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
      /* A covered screen keeps its layout. Under display: none, its list would measure nothing and lose its place. */
      [aria-hidden='true']:has([role='main']) {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to see live results.</noscript>
    <div id="root"></div>
  </body>
</html>
