html,
body {
  height: 100%;
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Poppins-Regular,
    sans-serif;
}

/* These rules must not reach the app's own elements. */
:where(dialog, #panel) {
  &,
  & * {
    box-sizing: border-box;
  }

  :where(h1, h2, p) {
    margin: 0;
  }

  :where(h2) {
    font: 16px/24px Poppins-Medium;
  }

  :where(strong) {
    font: 14px/20px Poppins-Medium;
    color: var(--text);
  }

  :where(p) {
    color: var(--muted);
  }

  button {
    display: inline-flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 44px;
    padding: 0 16px;
    border: 1px solid var(--tileBorder);
    border-radius: 999px;
    background: none;
    color: inherit;
    font: 13px/18px Poppins-Medium;
    cursor: pointer;

    &:hover {
      border-color: var(--outline);
    }

    &:active {
      opacity: 0.6;
    }

    &:disabled {
      opacity: 0.45;
      pointer-events: none;
    }

    &.primary,
    &[aria-pressed='true'] {
      border-color: var(--primary);
      background: var(--primary);
      color: var(--onFill);
    }
  }
}
