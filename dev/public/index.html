<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Bingkai preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <link rel="stylesheet" href="/shell.css" />
    <script src="/vendor/canvaskit.js" defer></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="loading" role="status">
      <div class="spinner"></div>
      <strong>Starting Bingkai</strong>
      <span>The first load bundles the app and takes about a minute.</span>
      <samp id="loading-error"></samp>
    </div>
    <script>
      const showLoadingError = (message) =>
        document.getElementById('loading-error')?.replaceChildren(message);
      // A failed bundle request fires on its script element and has no message.
      addEventListener(
        'error',
        ({ message }) =>
          showLoadingError(
            message?.split('\n')[0] ?? 'Bundling failed. See the terminal.',
          ),
        { capture: true },
      );
    </script>
  </body>
</html>
