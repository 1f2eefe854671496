.door-empty {
  margin-top: 72px;
  color: var(--text-secondary);
  text-align: center;
}

.door-panel {
  position: relative;

  select,
  input {
    padding: 4px 8px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }

  /* On the line of the card's heading. */
  select {
    position: absolute;
    right: 0;
    bottom: calc(100% + 5px);
    max-width: 70%;
  }
}

.door-controls {
  display: grid;
  grid-template: repeat(5, 36px) / 104px 1fr 1fr;
  gap: 5px;
  padding-top: 2px;

  figure {
    display: grid;
    grid-row: span 5;
    grid-template-rows: 1fr auto;
    align-items: end;
    overflow: clip;
    margin-right: 3px;
    border-radius: 14px;
    background: var(--primary-surface);

    &[data-unlocked='true'] {
      background: var(--success-surface);

      figcaption {
        background: var(--success);
      }
    }
  }

  figcaption {
    padding: 9px 0;
    background: var(--text);
    color: var(--surface);
    font-size: 11px;
    text-align: center;

    b {
      display: block;
      margin-bottom: 2px;
      font-size: 15px;
    }
  }

  form {
    display: grid;
    grid-column: span 2;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 5px;
  }

  [role='alert'] {
    grid-column: 1 / -1;
    color: var(--error);
  }
}

.door-button {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 0 8px;
  border-radius: 10px;
  background: var(--primary-surface);
  color: var(--primary);
  font-size: 12px;
  white-space: nowrap;

  .icon {
    font-size: 17px;
  }

  &:enabled:hover {
    filter: brightness(96%);
  }

  &[aria-pressed='true'] {
    background: var(--primary);
    color: var(--surface);
  }

  &:disabled {
    background: var(--background);
    color: var(--text-secondary);
    opacity: 0.6;
    cursor: default;
  }
}

.door-illustration {
  .door-frame {
    fill: var(--text);
  }

  .door-light {
    fill: #fcd34d;
  }

  .door-glass {
    fill: #7db4fc;
  }

  .door-steps {
    fill: #a8b5c8;
  }

  .door-indicator {
    fill: #fca5a5;
  }

  .door-leaf {
    fill: var(--primary);
    transform-origin: 31px 0;

    @media (prefers-reduced-motion: no-preference) {
      transition: transform 300ms;
    }
  }

  .door-person {
    fill: #f59e0b;
    opacity: 0;
    transition: opacity 200ms;
  }

  &[data-open='true'] .door-leaf {
    transform: scaleX(0.2);
  }

  &[data-unlocked='true'] .door-indicator {
    fill: #6ee7b7;
  }

  &[data-person='true'] .door-person {
    opacity: 1;
  }
}
