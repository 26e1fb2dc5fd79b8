<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mensula preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/pages/frame.css" />
    <script type="module" src="/pages/frame.js"></script>
  </head>
  <body>
    <iframe title="Mensula"></iframe>
    <form aria-label="Dev controls">
      <h1>Mensula preview</h1>
      <p>
        These controls are not part of the app. Drag to pan the map; scroll to pinch. Escape is the
        Back button.
      </p>
      <button type="button" name="loadDemo">Load demo workspace</button>
      <label>
        Device
        <select name="device">
          <option value="phone">Phone</option>
          <option value="smallPhone">Small phone</option>
          <option value="landscapePhone">Phone, landscape</option>
          <option value="tablet">Tablet</option>
        </select>
      </label>
      <label>Go offline <input type="checkbox" name="offline" /></label>
      <label>Deny location <input type="checkbox" name="denyLocation" /></label>
      <button type="button" name="restart">Rebuild and restart</button>
      <output name="status"></output>
      <dl></dl>
    </form>
  </body>
</html>
