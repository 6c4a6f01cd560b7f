<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111827" media="(prefers-color-scheme: dark)" />
    <title>Wildlife Field Guide</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f5ebd9, #1f1814);
      }
      #root {
        display: flex;
      }
      body input::placeholder {
        color: var(--color-muted);
      }
      body :focus-visible {
        outline: 2px solid var(--color-ink);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px var(--color-surface);
      }
    </style>
  </head>
  <body>
    <noscript>The field guide needs JavaScript. Turn it on in your browser's settings.</noscript>
    <div id="root"></div>
  </body>
</html>
