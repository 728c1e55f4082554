body {
  overflow: hidden;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

#root {
  display: flex;
  height: 100%;
}

#building {
  margin: auto;
  padding: 48px;
  color: var(--muted);
  text-align: center;
}

dialog {
  width: 100%;
  max-width: none;
  max-height: none;
  padding: 16px;
  border: 0;
  background: var(--page);
  color: var(--text);
  overflow-wrap: anywhere;

  &[open] {
    display: flex;
    flex-direction: column;
    gap: 12px;
  }

  &::backdrop {
    background: var(--backdrop);
  }
}

.sheet {
  max-width: 680px;
  max-height: 94%;
  margin: auto auto 0;
  border-top: 1px solid var(--border);
  border-radius: 20px 20px 0 0;

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  iframe {
    height: 100vh;
    min-height: 0;
    border: 1px solid var(--border);
    border-radius: 12px;
  }

  pre,
  output,
  input {
    margin: 0;
    padding: 12px;
    border: 0;
    border-radius: 12px;
    background: var(--card);
  }

  pre {
    max-height: 200px;
    overflow: auto;
    font-size: 11px;
  }

  output {
    overflow: auto;
    user-select: all;
  }

  input {
    font: inherit;
  }
}

.lock-screen {
  height: 100%;
  padding-top: 72px;
  background: linear-gradient(var(--page), var(--tint) 60%, var(--page));

  > p,
  time {
    color: var(--text);
    text-align: center;
  }

  time {
    margin-bottom: 28px;
    font: 72px/72px Poppins-Medium;
  }

  article {
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--page);

    button {
      margin-top: 12px;
    }
  }

  > button {
    margin-top: auto;
  }
}
