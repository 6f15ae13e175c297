<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A screen out of view keeps its size, as on a phone. With none, its lists mount every row. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
    <script>
      document.documentElement.style.colorScheme = localStorage.getItem('theme') ?? 'light dark';
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
