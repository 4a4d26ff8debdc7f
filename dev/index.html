<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Earwitness</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/preview/preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/main.jsx"></script>
  </body>
</html>
