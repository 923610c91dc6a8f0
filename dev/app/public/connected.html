<!doctype html>
<html lang="en">
  <title>Back to Bike Ski Log</title>
  <script>
    new BroadcastChannel('sign-in').postMessage(location.href);
    window.close();
  </script>
</html>
