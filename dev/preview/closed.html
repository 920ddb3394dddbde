<!doctype html>
<!-- The device with the app closed. Browser tests change its settings here before a launch. -->
<html lang="en-SG">
  <head>
    <meta charset="utf-8" />
    <title>Kosong is closed</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script type="module">
      import { createSimulator } from '/device/simulator.js';

      window.simulator = createSimulator();
    </script>
  </body>
</html>
