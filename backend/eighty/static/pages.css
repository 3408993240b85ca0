/* The app's design tokens and components, for the few pages that the server renders. */

@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/BarlowCondensed_700Bold.ttf');
}

:root {
  color-scheme: dark light;
  --background: #0b0f0d;
  --surface: #141a17;
  --surface-raised: #1e2622;
  --border: #2a3530;
  --text: #f3f6f1;
  --text-muted: #9fada5;
  --accent: #d2f53c;
  --accent-border: #839c1c;
  --on-accent: #0b0f0d;
  --accent-text: #d2f53c;
  --danger: #ff8073;
  --condensed: 'Barlow Condensed', 'Arial Narrow', sans-serif;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #f1f3ee;
    --surface: #ffffff;
    --surface-raised: #e8ece5;
    --border: #d3dacf;
    --text: #101613;
    --text-muted: #525f58;
    --accent-text: #476100;
    --danger: #b3261a;
  }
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
  gap: 16px;
  max-width: 30rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 20px 16px 24px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  overflow-wrap: anywhere;
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  flex-grow: 1;
}

h1,
h2,
.brand,
.label,
.button {
  font-family: var(--condensed);
  font-weight: 700;
  text-transform: uppercase;
}

h1 {
  font-size: 2.5rem;
  line-height: 1.02;
}

h2,
.label {
  color: var(--text-muted);
  font-size: 0.875rem;
  letter-spacing: 0.12em;
}

.label {
  margin-bottom: 4px;
  color: var(--accent-text);
}

a {
  color: var(--accent-text);
}

ul,
ol {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

li::marker {
  color: var(--accent-text);
}

footer {
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
  letter-spacing: 0.25em;
}

.brand img {
  border: 2px solid var(--border);
  border-radius: 10px;
}

.muted {
  color: var(--text-muted);
}

.error {
  color: var(--danger);
}

.figure {
  font: 700 2rem/1.2 ui-monospace, 'JetBrains Mono', Menlo, monospace;
  letter-spacing: 0.15em;
}

.card {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: solid var(--border);
  border-width: 2px 2px 6px;
  border-radius: 24px;
  background: var(--surface);
}

.button {
  display: block;
  width: 100%;
  padding: 14px 16px;
  border: 0;
  border-bottom: 5px solid var(--accent-border);
  border-radius: 18px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1.1875rem;
  line-height: 1.3;
  letter-spacing: 0.06em;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  border: solid var(--border);
  border-width: 2px 2px 5px;
  background: var(--surface-raised);
  color: var(--text);
}

.button:active {
  transform: translateY(3px);
}

.button:disabled {
  opacity: 0.5;
}

:focus-visible {
  outline: 3px solid var(--accent-text);
  outline-offset: 2px;
}

.posts {
  flex-grow: 1;
  width: calc(100% + 32px);
  max-height: 420px;
  margin: 0 -16px;
  fill: none;
  stroke: var(--border);
}

.posts .flight {
  stroke: var(--accent-text);
}

.posts .ball {
  fill: var(--accent);
  stroke: var(--accent-text);
}

.posts .laces {
  stroke: var(--on-accent);
}
