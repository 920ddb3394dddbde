body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures those values. */
body > div[style*='safe-area-inset-top'] {
  padding: 54px 0 34px !important;
}

/*
 * React Navigation removes a covered screen from the browser's layout. FlashList would then measure
 * each row as 0 high and render all of them. On a phone that screen keeps its size.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone shows no focus ring in a text field, and no permanent scroll bar. */
#root input:focus {
  outline: none;
}

#root * {
  scrollbar-width: none;
}

#system-overlay {
  color-scheme: light dark;
  font:
    14px/1.35 system-ui,
    sans-serif;
}

.data-source-badge,
.home-indicator {
  position: fixed;
  left: 50%;
  translate: -50%;
  width: 126px;
  border-radius: 16px;
  pointer-events: none;
}

.data-source-badge {
  top: 11px;
  height: 32px;
  background: #000;
  color: #fff;
  font: 12px/32px PlusJakartaSans-SemiBold;
  text-align: center;
}

.home-indicator {
  bottom: 8px;
  height: 5px;
  background: light-dark(#1c1c1e, #f2f2f7);
}

.notification-banner,
.system-dialog {
  box-sizing: border-box;
  border: 0;
  border-radius: 20px;
  background: light-dark(#f2f2f7, #2c2c2e);
  color: light-dark(#1c1c1e, #f2f2f7);
  box-shadow: 0 8px 32px #0005;
  font: inherit;
}

.notification-banner {
  position: fixed;
  top: 54px;
  left: 8px;
  width: calc(100% - 16px);
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  text-align: left;
  cursor: pointer;
  animation: present-banner 6s;
}

@keyframes present-banner {
  0%,
  100% {
    translate: 0 -200%;
  }
  5%,
  95% {
    translate: 0;
  }
}

.system-dialog {
  width: 288px;
  padding: 20px;
}

.system-dialog::backdrop {
  background: #0007;
}

.system-dialog h2 {
  margin: 0 0 12px;
  font-size: 17px;
  text-align: center;
}

.system-dialog .field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
}

.system-dialog footer {
  display: flex;
  gap: 8px;
  margin-top: 16px;
}

.system-dialog button {
  flex: 1;
  height: 44px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#dcdce2, #48484c);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
