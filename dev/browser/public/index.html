<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>Duru preview</title>
    <style>
      html, body, #root { display: flex; flex: 1; height: 100%; margin: 0; overflow: hidden; }

      /* As on a phone: Korean breaks between words, and inputs draw no focus ring. */
      * { word-break: keep-all; scrollbar-width: none; }
      input, textarea { outline: none; }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
