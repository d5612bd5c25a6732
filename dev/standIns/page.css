html {
  background: #e2e8f0;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #020617;
  }
}

body {
  max-width: 430px;
  margin: 0 auto;
  /* Keeps `position: fixed` descendants, such as modals, inside the phone-width column. */
  contain: paint;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* The app's fields draw their own focus state. */
input,
textarea {
  outline: none;
}

/*
 * A phone keeps the layout of a screen that another one covers. The browser's navigator removes
 * it, and a list whose rows then measure zero renders all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
