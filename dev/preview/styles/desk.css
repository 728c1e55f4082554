body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 3vw, 48px);
  padding: 0 16px;
}

i {
  font: 13px FontAwesome6Free-Solid;
}

.handset {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100% - 44px);
  overflow: hidden;
  border: 9px solid light-dark(var(--text), var(--card));
  border-radius: 52px;
  box-shadow:
    0 0 0 2px var(--outline),
    0 24px 48px var(--shadow);

  iframe {
    flex: 1;
    min-height: 0;
    border: 0;
  }

  /* The home bar. */
  &::after {
    content: '';
    width: 124px;
    height: 5px;
    margin: 7px auto 8px;
    border-radius: 3px;
    background: var(--text);
  }
}

#status-bar {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 40px;
  padding: 0 32px;
  /* The camera. */
  background: radial-gradient(
    circle,
    light-dark(var(--text), var(--border)) 7px,
    transparent 8px
  );
  font-family: Poppins-Medium;

  time {
    flex: 1;
  }
}

#panel {
  flex: 0 1 760px;
  max-height: 100%;
  padding: 12px 0;
  overflow-y: auto;

  h1 {
    font: 20px/28px Poppins-Medium;
  }

  button {
    min-height: 36px;
    padding: 0 13px;
  }

  button:not([aria-pressed='true']) i {
    color: var(--accent);
  }

  ol {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
    gap: 8px;
    margin: 8px 0 0;
    padding: 0;
    list-style: none;
  }

  li {
    position: relative;
    padding: 10px 10px 10px 44px;
    border-radius: 16px;
    background: var(--tint);

    &,
    strong {
      font-size: 13px;
    }

    strong {
      font-family: Poppins-SemiBold;
    }

    &::before {
      content: counter(list-item);
      position: absolute;
      top: calc(50% - 12px);
      left: 10px;
      width: 24px;
      border-radius: 50%;
      background: var(--primary);
      color: var(--onFill);
      font: 13px/24px Poppins-Medium;
      text-align: center;
    }
  }

  section {
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 20px;

    header {
      display: flex;
      align-items: baseline;
      justify-content: space-between;
      gap: 12px;
      padding: 8px 16px;
      background: var(--strip);
      font-size: 12px;
    }

    h2 {
      font-size: 14px;
      line-height: 20px;
    }
  }
}

.groups {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(330px, 1fr));
  gap: 12px;
}

.wide {
  grid-column: 1 / -1;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px;
}

.choices {
  display: flex;
  flex-basis: 100%;
  flex-wrap: wrap;
  border-radius: 18px;
  background: var(--card);

  #panel & button {
    flex: auto;
    padding: 0 8px;
    border: 0;
  }
}

@media (width < 800px) {
  body {
    padding: 0;
  }

  .handset {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .handset::after,
  #status-bar,
  #panel {
    display: none;
  }
}
