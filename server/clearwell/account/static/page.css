/* The colors are the app's theme tokens. */
@font-face {
  font-family: Figtree;
  src: url('Figtree-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('Figtree-Bold.ttf');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --background: #f2f7f8;
  --surface: #ffffff;
  --border: #dce7eb;
  --text: #0b2530;
  --text-muted: #4f6873;
  --primary: #066b86;
  --on-primary: #ffffff;
  --danger: #b8262f;
  --warning: #9a4a08;
  --warning-container: #fdf0dd;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #07171e;
    --surface: #102731;
    --border: #203d49;
    --text: #e8f3f6;
    --text-muted: #97b1bc;
    --primary: #62cde8;
    --on-primary: #04222c;
    --danger: #ff9a9e;
    --warning: #ffc078;
    --warning-container: #3a2b16;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 32rem;
  margin: 0 auto;
  padding: 24px 16px 48px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 Figtree, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main,
.card {
  display: grid;
  gap: 16px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
  font-size: 1.125rem;
  font-weight: 700;
}

.brand img {
  border: 1px solid var(--border);
  border-radius: 12px;
}

.hero {
  display: grid;
  gap: 8px;
  padding: 24px;
  border-radius: 24px;
  background: linear-gradient(135deg, #06303f, #086a86);
  color: #c4e4ed;
}

h1 {
  color: #ffffff;
  font-size: 1.875rem;
  line-height: 1.15;
}

h2 {
  font-size: 1.125rem;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.detail {
  display: block;
  color: var(--text-muted);
  font-size: 0.875rem;
}

.warning {
  padding: 16px 20px;
  border-radius: 20px;
  background: var(--warning-container);
  color: var(--warning);
}

.field {
  display: grid;
  gap: 4px;
}

label {
  font-weight: 700;
}

input,
button {
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border-radius: 16px;
  font: inherit;
}

input {
  border: 1px solid var(--text-muted);
  background: var(--surface);
  color: inherit;
}

input[aria-invalid='true'] {
  border: 2px solid var(--danger);
}

.error {
  color: var(--danger);
}

button {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  cursor: pointer;
}

button.destructive {
  background: var(--danger);
}

button:active {
  opacity: 0.8;
}

a {
  padding: 12px;
  color: var(--primary);
  font-weight: 700;
  text-align: center;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
