@font-face {
  font-family: Figtree-Regular;
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree-Medium;
  src: url('../../assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree-Bold;
  src: url('../../assets/fonts/Figtree-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f2f7f8, #07171e);
  --surface: light-dark(#ffffff, #102731);
  --border: light-dark(#dce7eb, #203d49);
  --text: light-dark(#0b2530, #e8f3f6);
  --text-muted: light-dark(#4f6873, #97b1bc);
  --primary: light-dark(#066b86, #62cde8);
  --on-primary: light-dark(#ffffff, #04222c);
  --primary-container: light-dark(#dff1f6, #123a48);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font-family: Figtree-Regular, sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A covered screen keeps its size on a phone. Without a size, its list would render every row. */
#root [style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone draws neither focus rings nor scrollbars that take up width. */
* {
  outline: none;
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* A native text input shrinks with its row, where a browser's keeps an intrinsic width. */
input,
textarea {
  min-width: 0;
}

/* Native text in a row keeps its width unless its style sets `flexShrink`, where a browser's always shrinks. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  max-width: 100%;
}

.html-viewer {
  position: absolute;
  transform-origin: top left;
  border: 0;
  background: #ffffff;
  color-scheme: light;
}

.picker-backdrop {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: flex-end;
  background: #0008;
}

.picker-sheet {
  display: grid;
  flex: 1;
  gap: 16px;
  padding: 24px 16px calc(16px + env(safe-area-inset-bottom));
  border-radius: 24px 24px 0 0;
  background: var(--surface);

  h2 {
    margin: 0;
    font: 18px Figtree-Bold;
  }
  label {
    display: grid;
    gap: 8px;
    color: var(--text-muted);
    font: 14px Figtree-Medium;
  }
  input,
  button {
    box-sizing: border-box;
    height: 54px;
    border-radius: 16px;
    font: 16px Figtree-SemiBold;
  }
  input {
    padding: 0 12px;
    border: 1px solid var(--border);
    background: var(--background);
    color: var(--text);
  }
  button {
    border: 0;
    background: var(--primary-container);
    color: var(--primary);
  }
  button.primary {
    background: var(--primary);
    color: var(--on-primary);
  }
  button:disabled {
    opacity: 0.5;
  }
}

.picker-row {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 12px;
}

.notification-banner {
  position: fixed;
  z-index: 10000;
  inset: calc(8px + env(safe-area-inset-top)) 8px auto;
  display: grid;
  gap: 2px;
  padding: 14px 16px 14px 66px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: url('../../assets/icon.svg') 14px center / 38px no-repeat var(--surface);
  box-shadow: 0 8px 24px #0004;
  color: var(--text);
  font: 14px Figtree-Regular;
  text-align: left;

  strong {
    font: 15px Figtree-SemiBold;
  }
}

/* A phone tints selected text and keeps its color. */
::selection {
  background: #62cde866;
}
