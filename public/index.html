<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Record heart-rate workouts and see them beside your club sessions." />
    <link rel="apple-touch-icon" href="/touch-icon.png" />
    <title>Thrum</title>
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
    <noscript>Thrum needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
