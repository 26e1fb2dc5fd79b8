<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <title>Mensula</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/pages/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar" aria-hidden="true">
      <svg width="30" height="14" viewBox="0 0 30 14"><text y="12.5">9:41</text></svg>
      <svg width="48" height="12" viewBox="0 0 48 12">
        <path d="M0 8h3v4H0zM4.5 6h3v6h-3zM9 3h3v9H9zM13.5 0h3v12h-3z" />
        <rect x="24" y="0.5" width="21" height="11" rx="3.5" fill="none" stroke="#fff8" />
        <rect x="26" y="2.5" width="17" height="7" rx="1.8" />
        <rect x="46.2" y="4" width="1.5" height="4" rx="0.75" fill="#fff8" />
      </svg>
    </div>
    <div id="keyboard" hidden></div>
    <div id="home-indicator"></div>

    <template id="picker">
      <dialog aria-label="File picker">
        <form method="dialog">
          <h1>Sample data</h1>
          <p>This dialog stands in for the phone's file picker.</p>
          <section></section>
          <footer>
            <label>From disk…<input type="file" multiple hidden /></label>
            <button value="cancel">Cancel</button>
            <button value="open">Open</button>
          </footer>
        </form>
      </dialog>
    </template>
    <template id="picker-row">
      <label><input type="checkbox" name="dataset" /><b></b><small></small></label>
    </template>

    <script src="/canvaskit/canvaskit.js"></script>
    <script type="module">
      const deviceName = new URLSearchParams(location.search).get('device') ?? 'phone';
      const {insets} = pageData.devices[deviceName];
      document.body.style.setProperty('--inset-top', `${insets.top}px`);
      document.body.style.setProperty('--inset-bottom', `${insets.bottom}px`);

      // Skia reads the CanvasKit global when it is imported, so the bundle loads last.
      [window.CanvasKit] = await Promise.all([
        CanvasKitInit({locateFile: fileName => `/canvaskit/${fileName}`}),
        ...[...document.fonts].map(font => font.load()),
      ]);
      document.body.append(
        Object.assign(document.createElement('script'), {src: '/bundle/app.js'}),
      );
    </script>
  </body>
</html>
