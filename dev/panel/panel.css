:root {
  color-scheme: light dark;
  --ground: light-dark(#dfe2ec, #0b0c12);
  --surface: light-dark(#ffffff, #1a1c27);
  --surface-muted: light-dark(#eef0f5, #242735);
  --border: light-dark(#e2e8f0, #2c3040);
  --text: light-dark(#232a3b, #eceef5);
  --text-muted: light-dark(#5b6679, #a3aabd);
  --primary: light-dark(#5457e5, #a5a9ff);
  --primary-tint: light-dark(#eef0ff, #282b4d);
  --danger: light-dark(#d0224a, #ff8098);
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font: 13px/18px Inter-Medium, sans-serif;
  -webkit-font-smoothing: antialiased;
}
button,
select,
textarea {
  border: 0;
  color: inherit;
  font: inherit;
}
button,
label,
select {
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  cursor: progress;
  opacity: 0.5;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.icon {
  font: 18px/1 MaterialDesignIcons;
}
.panel-page {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 496px;
  height: 100vh;
}
.panel {
  overflow-y: auto;
  padding: 0 24px;
  background: var(--surface);
  border-left: 1px solid var(--border);
}
.panel header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding: 20px 0 16px;
}
.panel h1 {
  margin: 0;
  font: 24px/32px Literata-Regular, serif;
}
.panel a {
  color: var(--primary);
  text-decoration: none;
}
.panel section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px 8px;
  padding: 14px 0 16px;
  border-top: 1px solid var(--border);
}
.panel h2 {
  width: 100%;
  margin: 0;
  color: var(--text-muted);
  font: 11px/16px Inter-SemiBold, sans-serif;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.panel [role='status'] {
  width: 100%;
  margin: 0;
  color: var(--text-muted);
}
.panel [role='status'].error {
  color: var(--danger);
}
.panel [role='status']:empty,
.actions:empty {
  display: none;
}
.panel select,
.panel textarea {
  padding: 9px 12px;
  border-radius: 10px;
  background: var(--surface-muted);
}
.panel select {
  flex: 1;
  height: 36px;
  padding-block: 0;
  border-right: 8px solid transparent;
}
.panel textarea {
  width: 100%;
  font-family: Literata-Regular, serif;
  resize: vertical;
}
.actions {
  display: flex;
  gap: 8px;
}
.actions button {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 36px;
  padding: 0 14px 0 10px;
  border-radius: 10px;
  background: var(--primary-tint);
  color: var(--primary);
  font-family: Inter-SemiBold, sans-serif;
}
.actions button.destructive {
  background: color-mix(in srgb, var(--danger) 8%, transparent);
  color: var(--danger);
}
.switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: 32px;
  width: 100%;
}
.switches label {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 32px;
}
.switches .icon {
  color: var(--text-muted);
}
.switches input {
  width: 34px;
  height: 20px;
  margin: 0 0 0 auto;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, #fff 7.5px, transparent 8.5px) left / 20px
    no-repeat light-dark(#b4bccb, #454a60);
  cursor: inherit;
  transition: background 0.15s;
}
.switches input:checked {
  background-color: #5457e5;
  background-position: right;
}
