<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
    <title>Lake Lucerne</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./auditScreen.ts"></script>
    <script type="module" src="./appEntry.ts"></script>
  </body>
</html>
