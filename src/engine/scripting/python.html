<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8" />
    <!-- The sandboxed frame inherits this policy and adds a stricter one: see page.ts. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' 'unsafe-inline' 'unsafe-eval' 'wasm-unsafe-eval' file:; worker-src blob:; connect-src 'self' file:; form-action 'none'; base-uri 'none'"
    />
    <title>Mensula Python</title>
  </head>
  <body>
    <script src="python-page.js"></script>
  </body>
</html>
