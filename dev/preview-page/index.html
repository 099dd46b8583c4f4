<!doctype html>
<!-- The optional body tags are omitted: Expo appends the production entry at the closing one. -->
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Luxward</title>
  <link rel="icon" href="data:," />
  <style>
    html,
    body,
    #root {
      height: 100%;
      margin: 0;
      overflow: hidden;
    }

    #root {
      display: flex;
    }
  </style>
  <div id="root"></div>
  <script src="/dev/index.bundle?platform=web&dev=true&hot=false" defer></script>
</html>
