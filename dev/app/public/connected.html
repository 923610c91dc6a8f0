<!doctype html>
<html lang="en">
  <title>Back to Bike Ski Log</title>
  <link rel="icon" href="data:," />
  <script>
    window.opener.postMessage(location.href, location.origin);
  </script>
</html>
