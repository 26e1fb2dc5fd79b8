<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8" />
    <!-- The ZSTD decoder fetches its WebAssembly from a data: URL. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' 'wasm-unsafe-eval' 'unsafe-eval' file: blob:; worker-src blob:; connect-src 'self' file: blob: data:; form-action 'none'; base-uri 'none'"
    />
    <title>Mensula engine</title>
  </head>
  <body>
    <script src="page.js"></script>
  </body>
</html>
