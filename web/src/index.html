<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="color-scheme" content="dark light" />
    <title>Gustline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/follow-assets/style.css" />
    <script type="module" src="/follow-assets/main.js"></script>
  </head>
  <body>
    <header>
      <span class="brand">Gustline</span>
      <div id="units" role="group" aria-label="Units" hidden>
        <button id="metric" class="chip">Metric</button>
        <button id="imperial" class="chip">Imperial</button>
        <button id="knots" class="chip">Knots</button>
      </div>
    </header>

    <div id="assistance" class="banner" role="alert" hidden>
      <strong id="assistance-title"></strong>
      <span id="assistance-text"></span>
    </div>

    <main id="message" role="status">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path id="message-icon" /></svg>
      <h1 id="message-title">Loading…</h1>
      <p id="message-text"></p>
      <noscript>This page needs JavaScript.</noscript>
    </main>

    <main id="rider" hidden>
      <div id="map"></div>
      <div class="details">
        <div class="identity">
          <span id="initials" aria-hidden="true"></span>
          <div>
            <h1 id="name"></h1>
            <p id="session"></p>
          </div>
          <span id="state"></span>
        </div>
        <div id="notice" class="banner" role="status" hidden>
          <strong id="notice-title"></strong>
          <span id="notice-text"></span>
        </div>
        <dl id="metrics" class="card"></dl>
        <section class="card position">
          <h2 id="position-title"></h2>
          <p id="decimal-position"></p>
          <p id="degree-minute-position"></p>
          <p id="fix-details"></p>
          <div class="actions">
            <button id="copy" aria-live="polite">Copy position</button>
            <a id="directions" target="_blank" rel="noreferrer">Open in Maps</a>
          </div>
        </section>
      </div>
    </main>
  </body>
</html>
