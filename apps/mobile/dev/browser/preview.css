/* The stack hides covered screens with display: none, in which FlashList would mount every row. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Fields draw their own focus border, and phones draw no scroll bars. */
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}

@media (min-width: 600px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #ccd4da;
  }
  body #root {
    flex: none;
    width: 390px;
    height: min(844px, 96vh);
    overflow: hidden;
    border-radius: 32px;
    box-shadow: 0 12px 48px rgb(0 0 0 / 20%);
  }
}
