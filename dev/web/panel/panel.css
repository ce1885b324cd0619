:root {
  --desk: #e4e7e6;
  --ground: #f4f5f5;
  --card: #ffffff;
  --line: #d5dad8;
  --ink: #14231f;
  --muted: #55625e;
  --accent: #0b6b50;
  --accent-soft: #e3f3ec;
  --danger: #b3261e;
  --shadow: #14231f40;

  color: var(--ink);
  background: var(--desk);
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
  outline: 2px solid var(--accent);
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
  background: var(--ink);
  box-shadow: 0 24px 48px -16px var(--shadow);
}

.phone iframe {
  display: block;
  border: 0;
  border-radius: 25px;
  background: var(--ground);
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
  border-left: 1px solid var(--line);
  background: var(--ground);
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
  background: var(--card);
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
  color: var(--danger);
}

.action {
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  background: var(--ink);
  color: var(--card);
  font-weight: 600;
}

.choice {
  display: flex;
  border-radius: 22px;
  background: var(--desk);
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
  background: var(--card) padding-box;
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
  background: var(--ground);
}

.tag {
  padding: 3px 0;
  border-radius: 8px;
  background: var(--accent-soft);
  color: var(--accent);
  font-size: 12px;
  font-weight: 600;
  text-align: center;
  text-transform: capitalize;
}

.sms {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--accent-soft);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.sms + .sms {
  margin-top: 6px;
  background: var(--ground);
}
