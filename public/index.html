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
      /* Tailwind's own reset styles ::before and ::after, which every row's every element pays for. */
      @layer base {
        * {
          box-sizing: border-box;
          margin: 0;
          padding: 0;
          border: 0 solid;
        }
        h1,
        a,
        button,
        input {
          font: inherit;
          color: inherit;
          text-decoration: inherit;
          background: none;
        }
      }
      html {
        tab-size: 4;
        -webkit-text-size-adjust: 100%;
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
      /* A double click would select the label, and react-native-web drops a press that selects text. */
      [role="tab"],
      [role="radio"],
      [role="checkbox"] {
        -webkit-user-select: none;
        user-select: none;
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
