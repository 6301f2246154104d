<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      /* Black until the app has loaded, so that a start does not flash white. */
      body {
        overflow: hidden;
        margin: 0;
        background: #000;
      }
      /* A text box grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      #root {
        display: flex;
        height: 100dvh;
      }
    </style>
  </head>
  <body>
    <noscript>Ringwood needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // A browser reads all of a site's storage at its first use. This makes it do so while the app downloads.
      localStorage.length;
    </script>
  </body>
</html>
