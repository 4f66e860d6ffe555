<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        /* A pull to refresh would throw away a half-answered sheet. */
        overscroll-behavior: none;
        background: light-dark(#eeeef2, #09090b);
        line-break: strict;
      }
      h1,
      h2 {
        word-break: auto-phrase;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>このアプリを使うには、JavaScriptを有効にしてください。</noscript>
    <div id="root"></div>
  </body>
</html>
