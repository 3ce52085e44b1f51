<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Citrine dev</title>
    <link rel="stylesheet" href="/panel/panel.css" />
    <script type="module" src="/panel/main.js"></script>
  </head>
  <body>
    <main>
      <iframe name="a" title="Left phone" src="/app?phone=a" allow="autoplay"></iframe>
      <iframe name="b" title="Right phone" src="/app?phone=b" allow="autoplay"></iframe>
    </main>
    <aside>
      <h1>Citrine <small>dev</small></h1>
      <section>
        <h2>Demo logins</h2>
        <ul id="logins"></ul>
        <p>Or type any address on a phone, and read its code below.</p>
      </section>
      <section>
        <h2>Clock</h2>
        <p id="clock-state" role="status"></p>
        <div class="controls">
          <input id="clock" type="datetime-local" aria-label="Stop the clock at" />
          <button data-hours="1">+1 h</button>
          <button data-hours="24">+1 day</button>
          <button id="real-time">Real time</button>
        </div>
      </section>
      <section>
        <h2>Both phones</h2>
        <form id="handset" class="controls">
          <select name="position" aria-label="Position"></select>
          <label><input name="mapFails" type="checkbox" /> The map fails</label>
          <label><input name="notificationsDenied" type="checkbox" /> Notifications denied</label>
        </form>
      </section>
      <section class="grows" tabindex="0" aria-label="Outbox">
        <h2>Outbox</h2>
        <ul id="outbox"></ul>
      </section>
    </aside>
  </body>
</html>
