:root {
  color-scheme: light dark;
  --primary: light-dark(#002682, #b3c3ff);
  --surface: light-dark(#fff, #161c30);
  --outline: light-dark(#cdd4ea, #343e60);
  --secondary-text: light-dark(#535d82, #a3add3);
  background: light-dark(#e6eaf6, #0a0e1b);
  color: light-dark(#000c29, #edf0ff);
  font: 14px/1.4 PlusJakartaSans-Medium;
}

* {
  box-sizing: border-box;
}

main {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  height: 100%;
  padding: 16px 24px;
}

main > iframe {
  flex: none;
  width: 410px;
  height: min(864px, 100%);
  border: 10px solid #111318;
  border-radius: 56px;
  box-shadow:
    0 0 0 2px #565b69,
    0 24px 60px #00103340;
}

.panel {
  flex: 0 1 700px;
  height: min(864px, 100%);
  overflow-y: auto;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

h1 {
  margin: 16px 0;
  font: 26px PlusJakartaSans-ExtraBold;
}

h2 {
  margin: 0;
  font: 17px PlusJakartaSans-Bold;
}

mark {
  padding: 6px 12px;
  border-radius: 16px;
  background: #a6ec4d;
  color: #0b2400;
  font-family: PlusJakartaSans-Bold;
}

p,
output,
small {
  margin: 0;
  color: var(--secondary-text);
}

p[role='alert'] {
  color: light-dark(#ba1a1a, #ffb4ab);
  overflow-wrap: anywhere;
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  column-gap: 16px;
}

section {
  display: grid;
  grid-template-columns: 100%;
  gap: 10px;
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

.field,
.actions {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 36px;
}

.field > :first-child,
.actions > * {
  flex: auto;
  min-width: 0;
}

.field.stacked {
  flex-direction: column;
  align-items: stretch;
}

.actions {
  flex-wrap: wrap;
}

button,
select,
input:not([type='checkbox']) {
  min-height: 36px;
  padding: 0 10px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

select {
  width: 136px;
}

input[type='number'] {
  width: 88px;
}

input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

button {
  color: var(--primary);
  font-family: PlusJakartaSans-SemiBold;
}

button,
summary {
  cursor: pointer;
}

button:hover {
  border-color: var(--primary);
}

button.primary {
  background: var(--primary);
  color: var(--surface);
}

button.notification {
  display: grid;
  padding: 10px;
  color: inherit;
  font: inherit;
  text-align: left;
}

details iframe {
  width: 100%;
  height: 360px;
  margin-top: 8px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  color-scheme: light;
}

@media (max-width: 720px) {
  main {
    padding: 0;
  }

  main > iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .panel {
    display: none;
  }
}
