<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <script>
      // Before the first paint, so that a forced theme starts without a flash.
      document.documentElement.dataset.theme = JSON.parse(localStorage.getItem("theme")) ?? "system";
    </script>
    <style>
      html {
        color-scheme: light dark;
        background: var(--background);
        -webkit-tap-highlight-color: transparent;
      }
      html[data-theme="light"] {
        color-scheme: light;
      }
      html[data-theme="dark"] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior-y: none;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Nested List Notes needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
