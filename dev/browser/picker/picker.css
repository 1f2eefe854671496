.picker {
  --primary: light-dark(#1e40af, #7db4fc);
  --surface: light-dark(#fff, #1e293b);
  --fill: light-dark(#f1f5f9, #334155);

  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  gap: 8px;
  padding: 12px 12px 28px;
  color: light-dark(#0f172a, #f1f5f9);
  color-scheme: light;

  &[data-dark='true'] {
    color-scheme: dark;
  }

  .time-field {
    align-self: center;
    margin-bottom: 16px;
    padding: 10px 20px;
    border: 0;
    border-radius: 12px;
    background: var(--fill);
    color: inherit;
    font: 500 20px Roboto;
  }

  select {
    padding: 0 8px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    appearance: none;
    cursor: pointer;
  }

  option {
    color: #000;
  }

  &[data-mode='time'] .time-field {
    margin: 32px 0;
    font-size: 30px;
  }
}

:where(.picker button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: 17px Roboto;
  cursor: pointer;

  &:disabled {
    opacity: 0.3;
    cursor: default;
  }
}

.picker-backdrop {
  position: absolute;
  inset: 0;
  z-index: -1;
  background: rgb(2 6 23 / 55%);
}

.picker-card {
  display: flex;
  flex-direction: column;
  justify-content: center;
  border-radius: 16px;
  background: var(--surface);
}

.picker-action {
  align-items: center;
  height: 54px;
  color: var(--primary);
}

.picker-confirm {
  border-top: 1px solid var(--fill);
  font-weight: 600;
}

.calendar {
  padding: 8px 12px 12px;

  header {
    display: flex;
    align-items: center;

    strong {
      flex: 1;
      padding-left: 12px;
      font-size: 17px;
      text-transform: capitalize;
    }

    button {
      width: 44px;
      height: 44px;
      color: var(--primary);
      font-size: 28px;
    }
  }
}

.calendar-days {
  display: grid;
  grid-template: 28px repeat(6, 40px) / repeat(7, 1fr);
  place-items: center;

  small {
    color: light-dark(#526077, #a8b5c8);
    font-weight: 500;
  }

  button {
    width: 38px;
    height: 38px;
    border-radius: 50%;
  }

  [aria-pressed='true'] {
    background: var(--primary);
    color: var(--surface);
    font-weight: 600;
  }
}
