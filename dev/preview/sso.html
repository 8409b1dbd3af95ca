<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Signing in</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <p>Returning to Clearwell…</p>
    <script type="module">
      window.opener.postMessage({ singleSignOnQuery: location.search }, location.origin);
    </script>
  </body>
</html>
