@font-face {
  font-family: NotoSansJP-Regular;
  src: url('../../app/assets/fonts/NotoSansJP-Regular.ttf');
}

@font-face {
  font-family: NotoSansJP-Bold;
  src: url('../../app/assets/fonts/NotoSansJP-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  background: #2a3147;
}

/* The transform makes the body the containing block of fixed elements, which keeps modals in the frame. */
body {
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  overflow: clip;
}

/* As on a phone, scrollbars take no width and the app draws the focus outline of its fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

@media (width > 500px) {
  html {
    width: 390px;
    margin: auto;
  }
}
