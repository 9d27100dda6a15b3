.dev-panel-tab,
.dev-panel {
  position: fixed;
  left: 0;
  z-index: 100000;
  border: 0;
  background: #27272a;
  color: #fafafa;
  color-scheme: dark;
  font:
    13px system-ui,
    sans-serif;
}

.dev-panel-tab {
  top: 45%;
  width: 14px;
  padding: 10px 0;
  border-radius: 0 6px 6px 0;
  font-size: 10px;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.dev-panel {
  top: 0;
  bottom: 0;
  box-sizing: border-box;
  width: 290px;
  padding: 8px 14px 14px;
  overflow-y: auto;
  box-shadow: 0 0 24px #0008;
}

.dev-panel header,
.dev-panel label,
.dev-panel-actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 30px;
}

.dev-panel-actions button {
  flex: 1;
}

.dev-panel fieldset {
  min-width: 0;
  margin: 10px 0 0;
  padding: 2px 0 0;
  border: 0;
  border-top: 1px solid #52525b;
}

.dev-panel legend {
  padding: 0 8px 0 0;
  font-size: 11px;
  font-weight: 600;
  text-transform: uppercase;
}

.dev-panel p {
  margin: 4px 0;
  color: #d4d4d8;
}

.dev-panel :is(button, select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  height: 26px;
  padding: 0 8px;
  border: 0;
  border-radius: 6px;
  background: #3f3f46;
  color: inherit;
  font: inherit;
}

.dev-panel :is(select, input:not([type='checkbox'])) {
  width: 128px;
}
