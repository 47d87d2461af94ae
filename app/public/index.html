<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#faf6ef" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#131814" media="(prefers-color-scheme: dark)" />
    <title>Amrai</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        color: #1f5a3d;
        background: #faf6ef;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* Grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      #root:empty::before {
        content: "amrai";
        margin: auto;
        font: 600 32px system-ui;
        letter-spacing: -1px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          color: #8fd0a4;
          background: #131814;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Amrai.</noscript>
    <div id="root"></div>
  </body>
</html>
