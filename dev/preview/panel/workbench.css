.workbench {
  --background: #ecebf5;
  --surface: #ffffff;
  --fill: #f1f0f9;
  --text: #1d1a49;
  --text-secondary: #67648e;
  --accent: #1068b5;
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  box-sizing: border-box;
  min-height: 100%;
  padding: 20px 24px;
  background: var(--background);
  color: var(--text);
  font: 13px/1.4 Inter-Regular, sans-serif;
}

@media (prefers-color-scheme: dark) {
  .workbench {
    --background: #0b0a1c;
    --surface: #1d1b3a;
    --fill: #29274b;
    --text: #f1f0f9;
    --text-secondary: #a2a0bf;
    --accent: #4dacff;
    color-scheme: dark;
  }
}

.stage {
  position: sticky;
  top: 20px;
  display: grid;
  justify-items: center;
  gap: 12px;
}

.phone {
  position: relative;
  overflow: hidden;
  border: 10px solid #17162b;
  border-radius: 52px;
  background: #17162b;
  box-shadow: 0 0 0 1.5px #56547a, 0 24px 48px rgb(29 26 73 / 22%);
}

.phone iframe {
  display: block;
  border: 0;
  background: var(--surface);
}

.phone-cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  margin: 0;
  background: rgb(18 17 42 / 80%);
  backdrop-filter: blur(12px);
  color: #ffffff;
  font: 16px Inter-Medium;
}

.panel {
  display: grid;
  flex: 0 1 780px;
  grid-template-columns: repeat(auto-fit, minmax(360px, 1fr));
  align-items: start;
  gap: 12px;
}

.panel-column {
  display: grid;
  gap: 12px;
  min-width: 0;
}

.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 16px 18px;
  border-radius: 20px;
  background: var(--surface);
}

.section :is(h2, h3, p, ul, pre) {
  margin: 0;
  padding: 0;
}

.section h2 {
  font: 15px Inter-SemiBold;
}

.section h3 {
  color: var(--text-secondary);
  font: 12px Inter-SemiBold;
}

.section pre {
  max-height: 200px;
  overflow: auto;
  font-size: 11px;
}

.hint,
.field > :first-child,
.pending time {
  color: var(--text-secondary);
}

.clock strong {
  margin-right: 6px;
  font: 32px Inter-Bold;
  font-variant-numeric: tabular-nums;
}

.field {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.field > :is(select, .buttons) > *,
.field > select,
.buttons > button,
.segments > button {
  font: 12.5px Inter-Medium;
}

.field > select,
.buttons > *,
.segments > button {
  box-sizing: border-box;
  height: 30px;
  padding: 0 11px;
  border: 0;
  border-radius: 15px;
  background: var(--fill);
  color: inherit;
  cursor: pointer;
}

.buttons > button {
  background: rgb(35 142 235 / 12%);
  color: var(--accent);
}

.buttons > button:hover {
  background: rgb(35 142 235 / 22%);
}

.segments {
  display: flex;
  border-radius: 15px;
  background: var(--fill);
}

.segments > [aria-pressed='true'] {
  background: #2079c7;
  color: #ffffff;
}

.delivered,
.pending {
  display: grid;
  gap: 6px;
  overflow: auto;
  list-style: none;
}

.delivered {
  max-height: 340px;
}

.pending {
  max-height: 170px;
}

.delivered:empty,
.pending:empty {
  display: none;
}

.notification {
  display: grid;
  gap: 4px;
  padding: 12px;
  border-radius: 16px;
  background: var(--fill);
  white-space: pre-line;
}

.notification strong {
  font-family: Inter-SemiBold;
}

.pending li {
  display: flex;
  gap: 10px;
  min-width: 0;
  white-space: nowrap;
}

.pending time {
  flex: 0 0 88px;
  font-variant-numeric: tabular-nums;
}

.pending span {
  overflow: hidden;
  text-overflow: ellipsis;
}

.home-widgets {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.home-widgets > div {
  max-width: 100%;
  border-radius: 24px;
  box-shadow: 0 2px 10px rgb(0 0 0 / 20%);
}
