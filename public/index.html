<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f7f0f7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1b0a21" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/generated/manifest.json" />
    <link rel="apple-touch-icon" href="/generated/pwa-maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        /* Screens scroll by themselves, and pulling one down must not reload the app. */
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f7f0f7, #1b0a21);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
