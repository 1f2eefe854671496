.device {
  --screen-radius: 36px;

  &.tablet {
    --screen-radius: 16px;

    grid-column: 1 / -1;
  }

  > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding: 0 4px 8px 8px;
  }

  hgroup {
    min-width: 0;
  }

  hgroup p {
    overflow: hidden;
    color: var(--text-secondary);
    font-size: 12px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.bezel {
  padding: 7px;
  border-radius: calc(var(--screen-radius) + 7px);
  background: #020617;
  box-shadow: 0 12px 28px rgb(15 23 42 / 22%);
}

.screen {
  position: relative;
  overflow: clip;
  border-radius: var(--screen-radius);
  /* Without a mask, Chromium's software renderer draws a scaled frame past the rounded corners. */
  mask-image: linear-gradient(#000, #000);
  background: var(--background);

  iframe {
    position: absolute;
    border: 0;
    transform-origin: top left;
  }
}

.device-controls {
  display: flex;
  padding: 2px;
  border-radius: 16px;
  background: var(--surface);

  .device-control {
    width: 26px;
    height: 26px;
    border-radius: 50%;
    color: var(--text-secondary);
    font-size: 16px;

    &:hover {
      background: var(--background);
    }

    &[aria-checked='false'] {
      background: var(--error-surface);
      color: var(--error);
    }
  }
}

.system-messages {
  position: absolute;
  inset: 40px 8px auto;
  display: grid;
  gap: 8px;
}

.system-message {
  padding: 12px 16px 4px;
  border-radius: 20px;
  background: #1e293b;
  box-shadow: 0 8px 24px rgb(2 6 23 / 35%);
  color: var(--background);
  line-height: 1.4;
  white-space: pre-line;

  button {
    padding: 10px 20px 10px 0;
    color: #7db4fc;
  }
}
