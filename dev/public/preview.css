:root {
  --preview-page: #e9ebe7;
  --preview-card: #ffffff;
  --preview-control: #f0f1ee;
  --preview-text: #171717;
  --preview-muted: #57574f;
  --preview-accent: #066a48;
  --preview-accent-container: #ddf3e8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --preview-page: #1a1d1b;
    --preview-card: #252927;
    --preview-control: #333835;
    --preview-text: #fafafa;
    --preview-muted: #b0b4b1;
    --preview-accent: #3ddc97;
    --preview-accent-container: #163a2b;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

#loading {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 48px;
  background: var(--preview-page);
  color: var(--preview-muted);
  font:
    14px/1.5 system-ui,
    sans-serif;
  text-align: center;
}

#loading strong {
  color: var(--preview-text);
  font-size: 18px;
}

#loading .spinner {
  box-sizing: border-box;
  width: 36px;
  height: 36px;
  margin-bottom: 12px;
  border: 3px solid var(--preview-card);
  border-top-color: var(--preview-accent);
  border-radius: 50%;
  animation: preview-spin 0.9s linear infinite;
}

#loading-error {
  overflow-wrap: anywhere;
}

#loading:has(#loading-error:not(:empty)) :is(.spinner, span) {
  display: none;
}

@keyframes preview-spin {
  to {
    rotate: 1turn;
  }
}

/* Font scale. As on a phone, it scales text but not icons. */
@media (pointer: coarse) {
  html.scaled-text {
    text-size-adjust: calc(var(--font-scale) * 100%) !important;
  }

  .scaled-text [style*='font-family: material-community'] {
    text-size-adjust: 100%;
  }
}

/* Desktop browsers ignore text-size-adjust. Zoom also enlarges a text's own margins. */
@media not (pointer: coarse) {
  .scaled-text [dir='auto']:not([style*='font-family: material-community']) {
    zoom: var(--font-scale);
  }
}

/* Gesture Handler sets `none` on the web. On a phone a vertical swipe on a slider scrolls. */
[role='slider'] {
  touch-action: pan-y !important;
}
