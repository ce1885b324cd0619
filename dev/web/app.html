<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <script>
      performance.setResourceTimingBufferSize(5000);
    </script>
    <title>Pakka</title>
    <link rel="icon" href="./icon.svg" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./startApp.tsx"></script>
  </body>
</html>
