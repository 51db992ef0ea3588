/* The colour variables come from the app's theme; see build.ts. */

@font-face {
  font-family: Numerals;
  src: url('@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf.woff2');
  font-weight: 600;
  font-display: swap;
}

@font-face {
  font-family: Barlow;
  src: url('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf.woff2');
  font-weight: 500;
  font-display: swap;
}

@font-face {
  font-family: Barlow;
  src: url('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf.woff2');
  font-weight: 600;
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--canvas);
  color: var(--text);
  font:
    1rem/1.4 Barlow,
    system-ui,
    sans-serif;
}

h1,
dd,
.brand,
#initials,
#decimal-position,
#degree-minute-position {
  font:
    600 1.75rem/1.15 Numerals,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

h1,
strong {
  overflow-wrap: anywhere;
}

h2,
dt {
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

p,
h2,
dt,
small {
  color: var(--secondaryText);
}

header,
#units,
.identity,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

header {
  justify-content: space-between;
  min-height: 64px;
  padding: 8px 16px;
}

#units {
  gap: 4px;
}

.brand {
  color: var(--accent);
  font-size: 28px;
}

button,
a {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 999px;
  background: var(--raised);
  color: inherit;
  font:
    600 1.1875rem Numerals,
    system-ui,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}

button:active,
a:active {
  opacity: 0.7;
}

.chip {
  min-height: 44px;
  padding: 0 12px;
  font-size: min(1rem, 24px);
}

#copy,
[aria-pressed='true'] {
  background: var(--accent);
  color: var(--onAccent);
}

#message {
  max-width: 26rem;
  margin: auto;
  padding: 24px 24px 96px;
  text-align: center;
}

#message svg {
  width: 88px;
  height: 88px;
  padding: 24px;
  border-radius: 50%;
  background: var(--toneSurface);
  fill: none;
  stroke: var(--tone);
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

#message h1 {
  margin: 16px 0 8px;
}

body,
[data-tone='neutral'] {
  --tone: var(--secondaryText);
  --toneSurface: var(--raised);
}

[data-tone='accent'] {
  --tone: var(--accent);
  --toneSurface: var(--accentTint);
}

[data-tone='warning'] {
  --tone: var(--warning);
  --toneSurface: var(--warningSurface);
}

[data-tone='danger'] {
  --tone: var(--danger);
  --toneSurface: var(--dangerSurface);
}

#map {
  position: relative;
  height: 38vh;
  min-height: 200px;
  background: var(--mapLand);
}

#map > canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

.details {
  display: grid;
  grid-template-columns: 100%;
  align-content: start;
  gap: 12px;
  padding: 16px;
}

.identity > div {
  flex: 1 1 9rem;
  min-width: 0;
}

#initials {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  margin-right: 4px;
  border-radius: 50%;
  background: var(--raised);
  color: var(--secondaryText);
  font-size: 20px;
}

#state,
.banner {
  border-radius: 16px;
  background: var(--toneSurface);
  color: var(--tone);
}

#state {
  padding: 6px 12px;
  font:
    600 1.0625rem Numerals,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.banner {
  display: grid;
  padding: 12px 16px;
}

/* A request for assistance is filled, as in the app, so that it outranks the other notices. */
#assistance {
  margin: 0 16px 12px;
  background: var(--warning);
  color: var(--canvas);
}

#assistance[data-tone='danger'] {
  background: var(--rescue);
  color: var(--onRescue);
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

#metrics {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(6.25rem, 100%), 1fr));
  gap: 16px 8px;
}

/* Under a banner the position matters more than the statistics. */
#assistance:not([hidden]) ~ #rider #metrics,
#notice:not([hidden]) ~ #metrics {
  order: 1;
}

#metrics > div {
  display: flex;
  flex-direction: column-reverse;
}

#metrics > :nth-child(-n + 3) dd {
  font-size: 2.125rem;
}

small {
  font:
    0.8125rem Barlow,
    system-ui,
    sans-serif;
}

#decimal-position,
#degree-minute-position {
  margin: 4px 0;
  color: var(--text);
  user-select: all;
}

#degree-minute-position {
  font-size: 1.25rem;
  white-space: pre-wrap;
}

.actions > * {
  flex: 1 1 8rem;
}

.actions {
  margin-top: 12px;
}

@media (min-width: 800px) {
  #rider {
    display: flex;
    flex: 1 1 0;
    flex-direction: row-reverse;
    min-height: 0;
  }

  #map {
    flex: 1;
    height: auto;
    margin: 0 16px 16px 0;
    overflow: hidden;
    border-radius: 24px;
  }

  .details {
    width: 27rem;
    padding-top: 4px;
    overflow-y: auto;
  }
}
