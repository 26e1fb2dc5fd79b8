@font-face {
  font-family: EditorFont;
  src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
}

html,
body,
#editor {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* Android opens no keyboard for a smaller input, and iOS zooms the page in on it. */
.monaco-editor .inputarea {
  font-size: 16px !important;
}

.error-range {
  background: var(--error-fill);
  border-bottom: 2px solid var(--error);
}
