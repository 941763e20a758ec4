.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
}

/* Paint containment clips the app, and makes the phone the viewport of its fixed elements. */
.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  contain: paint;
}

/* A browser would scroll a sheet's container to reach an input that is still sliding in. */
[role='dialog'] > div:not(:only-child) {
  overflow: clip !important;
}

.framed {
  gap: 56px;
  color-scheme: light dark;
  background: light-dark(#e3e3e8, #26262a);
}

.framed .phone {
  width: 390px;
  height: min(844px, 100% - 40px);
  border-radius: 48px;
  box-shadow:
    0 0 0 9px #111113,
    0 0 0 11px #6b6b72;
}

/* The camera cutout and the home indicator. */
.framed .phone::before,
.framed .phone::after {
  content: '';
  position: absolute;
  z-index: 1;
  align-self: center;
  border-radius: 16px;
  pointer-events: none;
}

.framed .phone::before {
  top: 11px;
  width: 112px;
  height: 32px;
  background: #000;
}

.framed .phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #85858b;
}

.table-view {
  position: absolute;
  inset: 0;
  overflow: clip;
  cursor: grab;
}

.table-view::after {
  content: '';
  position: absolute;
  inset: 0;
  background: radial-gradient(circle at 40% 35%, transparent 20%, rgb(0 0 0 / 20%));
}

.table-texture {
  position: absolute;
  display: flex;
  transform-origin: 0 0;
  will-change: transform;
}

.full-window .drawer {
  position: fixed;
  inset: 0 0 0 auto;
  display: flex;
  align-items: center;
  pointer-events: none;
}

.drawer > * {
  pointer-events: auto;
}

.drawer-tab {
  width: 14px;
  height: 64px;
  padding: 8px 0 8px 9px;
  border: 0;
  background: rgb(128 128 134 / 45%) content-box;
  border-radius: 14px 0 0 14px;
  cursor: pointer;
}

.drawer-tab[aria-expanded='true'] {
  width: 100vw;
  height: 100%;
  padding: 0;
  border-radius: 0;
}

.panel {
  box-sizing: border-box;
  width: 322px;
  max-height: 100vh;
  overflow-y: auto;
  color-scheme: light dark;
  color: light-dark(#1c1c1e, #f2f2f4);
  font:
    13px/1.45 MonaSans_500Medium,
    system-ui,
    sans-serif;
}

.full-window .panel {
  height: 100%;
  padding: 24px 12px;
  background: light-dark(#e3e3e8, #26262a);
}

.panel h2 {
  margin: 0 4px;
  font:
    20px MonaSans_600SemiBold,
    system-ui,
    sans-serif;
}

.panel p {
  margin: 4px 4px 14px;
  color: light-dark(#55555c, #b4b4bb);
}

.panel section {
  margin-bottom: 12px;
  padding: 6px 14px;
  border-radius: 18px;
  background: light-dark(#fff, #38383d);
}

.panel label {
  display: flex;
  min-height: 38px;
  align-items: center;
  justify-content: space-between;
}

.panel input {
  margin: 0;
  accent-color: light-dark(#1c1c1e, #e2c08a);
}

.panel input[type='checkbox'] {
  width: 18px;
  height: 18px;
}

.panel select,
.panel input[type='range'] {
  width: 156px;
}

.panel select {
  height: 30px;
  padding: 0 4px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#f0f0f3, #26262a);
  color: inherit;
  font: inherit;
}

.panel footer {
  display: flex;
  gap: 8px;
}

.panel button {
  flex: 1;
  height: 40px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#fff, #38383d);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel button:active {
  opacity: 0.6;
}
