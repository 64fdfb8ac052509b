<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Meet people through the books you share."
    />
    <meta
      name="theme-color"
      content="#FAF6EE"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#17140F"
      media="(prefers-color-scheme: dark)"
    />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        color-scheme: light dark;
        background: #faf6ee;
        color: #241f18;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #17140f;
          color: #f2eadb;
        }
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #948a76 transparent;
      }
      /* A modal focuses its backdrop, which would outline the whole window. */
      [aria-hidden='true']:focus-visible {
        outline: none;
      }
      #splash {
        margin: auto;
        padding: 20px;
        text-align: center;
        font:
          italic 22px Georgia,
          serif;
      }
    </style>
  </head>
  <body>
    <noscript>Book Lovers Social needs JavaScript.</noscript>
    <div id="root"><p id="splash" role="status">Book Lovers Social</p></div>
  </body>
</html>
