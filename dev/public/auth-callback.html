<!doctype html>
<title>Signing in</title>
<script>
  new BroadcastChannel('rivetlog-sign-in').postMessage(location.href);
</script>
