/* startPanel.tsx sets the variables from the app's theme. */
:root {
  color: var(--ink);
  background: var(--emptyPhoto);
  font:
    14px/1.45 system-ui,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

ul {
  list-style: none;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.6;
}

button:disabled {
  cursor: progress;
}

:focus-visible {
  outline: 2px solid var(--green);
  outline-offset: 1px;
}

h1 {
  font-size: 20px;
  line-height: 1.2;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 15px;
}

strong {
  font-weight: 600;
}

.preview {
  display: grid;
  grid-template-columns: minmax(340px, 1fr) 460px;
  height: 100vh;
}

.desk {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 0;
  padding: 20px 24px 40px;
}

.stand {
  position: relative;
  flex: 1;
  height: 100%;
}

.phone {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border-radius: 36px;
  background: var(--night);
  box-shadow: 0 24px 48px -16px var(--scrim);
}

.phone iframe {
  display: block;
  border: 0;
  border-radius: 25px;
  background: var(--tile);
}

.phone figcaption {
  position: absolute;
  inset: 100% 0 auto;
  padding-top: 10px;
  color: var(--muted);
  font-size: 16px;
  font-weight: 600;
  text-align: center;
}

.panel {
  display: grid;
  align-content: start;
  gap: 14px;
  padding: 20px;
  overflow-y: auto;
  border-left: 1px solid var(--divider);
  background: var(--tile);
}

.panel > header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 18px;
  background: var(--slab);
}

.row,
.section > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.note,
.problem {
  color: var(--muted);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}

.problem {
  color: var(--red);
}

.action {
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  background: var(--night);
  color: var(--slab);
  font-weight: 600;
}

.choice {
  display: flex;
  border-radius: 22px;
  background: var(--emptyPhoto);
}

.choice button {
  min-height: 44px;
  padding: 0 12px;
  border: 3px solid transparent;
  border-radius: 22px;
  color: var(--muted);
  font-weight: 600;
}

.choice button[aria-pressed='true'] {
  background: var(--slab) padding-box;
  color: var(--ink);
}

.account {
  display: grid;
  grid-template-columns: 72px 1fr auto;
  align-items: center;
  gap: 10px;
  width: calc(100% + 16px);
  min-height: 44px;
  margin: 0 -8px;
  padding: 0 8px;
  border-radius: 12px;
  text-align: left;
}

.account:hover {
  background: var(--tile);
}

.tag {
  padding: 3px 0;
  border-radius: 8px;
  background: var(--greenTint);
  color: var(--green);
  font-size: 12px;
  font-weight: 600;
  text-align: center;
  text-transform: capitalize;
}

.sms {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--greenTint);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.sms + .sms {
  margin-top: 6px;
  background: var(--tile);
}
