<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Staffetta</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./phone.css" />
  </head>
  <body>
    <div id="phone"></div>
    <script type="module">
      import { startPhone } from './phone.js';

      startPhone();
    </script>
  </body>
</html>
