body {
  display: flex;
  flex-wrap: wrap;
  align-content: center;
  align-items: center;
  justify-content: center;
  gap: 24px 48px;
  box-sizing: border-box;
  min-height: 100vh;
  margin: 0;
  padding: 16px;
  background: #e9eaef;
  color: #17181c;
  font: 14px/1.45 Inter-Regular, sans-serif;
}

iframe {
  flex: none;
  border: 10px solid #24262d;
  border-radius: 44px;
  background: #0b0d12;
  box-shadow: 0 24px 60px #0004;
}

form {
  display: grid;
  gap: 12px;
  width: 260px;
}

h1 {
  margin: 0;
  font: 20px Inter-SemiBold, sans-serif;
}

p,
dl,
dd {
  margin: 0;
}

p,
dt {
  color: #50535c;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}

button,
select {
  padding: 9px 12px;
  border: 1px solid #b9bbc5;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button[name='loadDemo'] {
  border-color: #7357e8;
  background: #7357e8;
  color: #fff;
}

button:disabled {
  opacity: 0.5;
  cursor: progress;
}

output {
  color: #b3261e;
}

dd {
  margin-bottom: 8px;
  font: 12px monospace;
  overflow-wrap: anywhere;
  user-select: all;
}
