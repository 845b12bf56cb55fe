/* The desktop page. All rules are nested in .shell, so none applies to the app. */
.shell {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 4vw, 64px);
  padding: 0 24px;
  background: var(--preview-page);
  color: var(--preview-text);
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;

  :where(h1, h2, p, ul) {
    margin: 0;
    padding: 0;
  }

  h1 {
    font-size: 24px;
    letter-spacing: -0.02em;
  }

  h2 {
    margin-bottom: 6px;
    font-size: 15px;
  }

  p,
  small {
    display: block;
    color: var(--preview-muted);
  }

  .phone {
    position: relative;
    flex: none;
    padding: 30px 11px 22px;
    border-radius: 44px;
    background: #0c0d0d;
    box-shadow:
      inset 0 0 0 2px #484c4a,
      0 24px 60px -12px rgb(0 0 0 / 40%);

    /* The earpiece. */
    &::before {
      content: '';
      position: absolute;
      inset: 14px 0 auto;
      width: 64px;
      height: 5px;
      margin: auto;
      border-radius: 3px;
      background: #333735;
    }
  }

  iframe {
    display: block;
    width: 390px;
    height: min(844px, 100vh - 84px);
    border: 0;
    border-radius: 24px;
    background: var(--preview-page);
  }

  .panel {
    flex: 0 1 690px;
    box-sizing: border-box;
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
    gap: 12px;
    max-height: 100%;
    padding: 24px 0;
    overflow-y: auto;
  }

  header,
  .output {
    grid-column: 1 / -1;
  }

  header {
    margin-bottom: 6px;
  }

  .card {
    display: flex;
    flex-direction: column;
    padding: 16px 18px;
    border-radius: 20px;
    background: var(--preview-card);
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    padding: 4px 0;
  }

  .output ul:not(:empty) + p {
    display: none;
  }

  .buttons {
    display: flex;
    gap: 8px;
    margin-top: auto;
    padding-top: 10px;

    button {
      flex: 1;
    }
  }

  select,
  button {
    height: 34px;
    padding: 0 10px;
    border: 0;
    border-radius: 10px;
    font: inherit;
    font-size: 13px;
    white-space: nowrap;
    cursor: pointer;

    &:focus-visible {
      outline: 2px solid var(--preview-accent);
      outline-offset: 2px;
    }

    &:enabled:hover {
      filter: brightness(0.95);
    }
  }

  select {
    width: 148px;
    background: var(--preview-control);
    color: inherit;
  }

  button {
    background: var(--preview-accent-container);
    color: var(--preview-accent);
    font-weight: 600;

    &:disabled {
      background: var(--preview-control);
      color: var(--preview-muted);
      opacity: 0.6;
      cursor: default;
    }
  }
}
