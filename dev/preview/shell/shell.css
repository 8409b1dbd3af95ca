.shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: min(48px, 3vw);
  min-height: 0;
  padding: 16px;
  background: light-dark(#d6e1e5, #020b0f);

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 52px);
    border: 10px solid light-dark(#0b2530, #203d49);
    border-radius: 36px;
    background: var(--background);
  }

  aside {
    display: grid;
    gap: 12px;
    width: 360px;
    max-height: 100%;
    overflow-y: auto;
    font-size: 14px;
  }
  h1 {
    margin: 0;
    font: 24px Figtree-Bold;
  }
  h2 {
    margin: 0;
    font: 16px Figtree-Bold;
  }
  section {
    display: grid;
    gap: 10px;
    padding: 16px;
    border-radius: 20px;
    background: var(--surface);
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    margin: 0;
  }
  span {
    color: var(--text-muted);
  }
  code {
    color: var(--primary);
    font-family: Figtree-SemiBold;
    user-select: all;
  }
  .sign-in-code {
    font-size: 28px;
    letter-spacing: 2px;
  }
  input {
    width: 20px;
    height: 20px;
    accent-color: var(--primary);
  }
  select,
  button {
    padding: 6px 10px;
    border: 0;
    border-radius: 10px;
    background: var(--primary-container);
    color: var(--primary);
    font: 14px Figtree-SemiBold;
  }
}
