@import '../assets/fonts.css';

html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* Stands in for the line break strategies of AppText, which react-native-web ignores. */
body {
  text-wrap-style: pretty;
}

[role='heading'],
[style*='text-align: center'] {
  text-wrap-style: balance;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this gives a phone's insets to the elements that read them. */
.phone > [style*='safe-area-inset'] {
  padding: 47px 0 24px !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  /* Black over a light screen and white over a dark or dimmed one. */
  --contrasting-backdrop: grayscale(1) brightness(0.7) invert(1) contrast(100);
}

.status-bar {
  inset: 0 24px auto 28px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
}

.status-bar::before,
.status-bar::after {
  color: #fff;
  mix-blend-mode: difference;

  @supports (-webkit-mask-clip: text) {
    color: transparent;
    mix-blend-mode: normal;
    backdrop-filter: var(--contrasting-backdrop);
    mask-image: linear-gradient(#000, #000);
    -webkit-mask-clip: text;
  }
}

/* Generated content, so that no test query matches it. */
.status-bar::before {
  content: attr(data-time);
  font-size: 15px;
  font-weight: 500;
}

.status-bar::after {
  content: '\e202\e63e\e1a4';
  font: 16px 'MaterialIcons-Regular';
  letter-spacing: 4px;
}

.home-indicator {
  inset: auto 34% 8px;
  height: 4px;
  border-radius: 2px;
  backdrop-filter: var(--contrasting-backdrop);
}
