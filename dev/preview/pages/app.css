html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0b0d12;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

:focus {
  outline: none;
}

/* react-native-safe-area-context measures the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#status-bar,
#home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

#status-bar {
  inset: 0 30px auto 38px;
  height: var(--inset-top);
  overflow: hidden;
  display: flex;
  align-items: center;
  justify-content: space-between;
  fill: #fff;
  font: 14px Inter-SemiBold, sans-serif;
}

#status-bar svg {
  overflow: visible;
}

#keyboard {
  position: fixed;
  inset: auto 0 0;
  background: #2c2d31;
}

#home-indicator {
  inset: auto calc(50% - 67px) 7px;
  height: 5px;
  border-radius: 3px;
  background: #fffc;
}

dialog {
  width: min(320px, 100vw - 72px);
  padding: 20px;
  border: 0;
  border-radius: 16px;
  background: #f4f4f7;
  color: #17181c;
  font: 14px Inter-Regular, sans-serif;
}

dialog::backdrop {
  background: #000a;
}

dialog h1 {
  margin: 0;
  font: 18px Inter-SemiBold, sans-serif;
}

dialog p,
dialog small {
  margin: 4px 0 12px;
  color: #595c66;
}

dialog section label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  border-top: 1px solid #dcdde3;
  cursor: pointer;
}

dialog b {
  font: 14px Inter-Medium, sans-serif;
}

dialog small {
  margin: 0 0 0 auto;
}

dialog footer {
  display: flex;
  gap: 4px;
  margin-top: 12px;
}

dialog footer > * {
  padding: 13px 14px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: #0a58ca;
  font: 14px Inter-Medium, sans-serif;
  cursor: pointer;
}

dialog footer label {
  margin-right: auto;
  padding-left: 0;
}

dialog button[value='open'] {
  background: #0a58ca;
  color: #fff;
}
