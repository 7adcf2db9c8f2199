<!doctype html>
<!-- Translating the page would change the words under test. -->
<html lang="%LANG_ISO_CODE%" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="google" content="notranslate" />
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
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // The first use of localStorage reads all of it from disk. Do that while the app downloads.
      localStorage.length;
    </script>
  </body>
</html>
