@import '../assets/fonts.css';
@import './devices.css';

:root {
  --primary: #1e40af;
  --primary-surface: #eff6ff;
  --surface: #fff;
  --background: #f1f5f9;
  --border: #e2e8f0;
  --text: #0f172a;
  --text-secondary: #526077;
  --success: #047857;
  --success-surface: #d1fae5;
  --error: #b91c1c;
  --error-surface: #fee2e2;
  --warning: #92400e;
  --warning-surface: #fef3c7;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: #dbe2ec;
  color: var(--text);
  font-size: 13px;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: 500 13px Roboto;
  cursor: pointer;
}

h2 {
  font-size: 15px;
  font-weight: 600;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 10px 24px;
  background: var(--surface);

  img {
    width: 32px;
  }

  h1 {
    font-size: 20px;
  }

  ol {
    display: flex;
    flex: 1;
    gap: 20px;
    padding-left: 20px;
    color: var(--text-secondary);
    list-style: none;
    white-space: nowrap;
  }

  li::before {
    content: counter(list-item);
    display: inline-block;
    width: 22px;
    margin-right: 8px;
    border-radius: 50%;
    background: var(--primary-surface);
    color: var(--primary);
    font-weight: 600;
    line-height: 22px;
    text-align: center;
  }

  b {
    color: var(--text);
    font-weight: 500;
    user-select: all;
  }
}

.segments {
  padding: 3px;
  border-radius: 12px;
  background: var(--background);
  color: var(--text-secondary);

  button {
    padding: 8px 12px;
    border-radius: 9px;
  }

  [aria-pressed='true'] {
    background: var(--primary);
    color: var(--surface);
  }
}

.text-button {
  padding: 8px;
  color: var(--primary);
}

/* The columns are as wide as the window's height allows. */
main {
  display: grid;
  grid-template-columns:
    minmax(560px, min((100vh - 400px) * 1024 / 700, 840px))
    repeat(2, clamp(300px, (100vh - 128px) * 390 / 844, 406px));
  justify-content: safe center;
  gap: 20px;
  padding: 12px 24px 20px;
}

.entrance {
  display: grid;
  grid-template: auto minmax(260px, 1fr) / minmax(372px, 3fr) 2fr;
  gap: 16px;
}

.card {
  contain: size;
  overflow: auto;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--surface);
  scrollbar-width: thin;

  > h2 {
    margin-bottom: 8px;
  }
}

.inbox-empty {
  display: grid;
  gap: 8px;
  margin-top: 56px;
  text-wrap: balance;
  color: var(--text-secondary);
  text-align: center;

  .icon {
    color: var(--primary);
    font-size: 32px;
  }
}

.email {
  padding: 8px 0;
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;

  summary {
    display: grid;
    gap: 2px;
    cursor: pointer;
  }

  small,
  p {
    color: var(--text-secondary);
    font-size: 12px;
    white-space: pre-line;
  }

  code {
    color: var(--primary);
    font: 700 24px Roboto;
    letter-spacing: 3px;
    user-select: all;
  }
}
