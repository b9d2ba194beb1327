@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter.woff2') format('woff2');
}

:root {
  --header: #007b8e;
  --on-header: #ffffff;
  --on-header-track: #ffffff40;
  --primary: #007b8e;
  --on-primary: #ffffff;
  --primary-container: #e3f3f5;
  --on-primary-container: #006575;
  --background: #f5f7fa;
  --card: #ffffff;
  --input: #f8fafc;
  --text: #14252b;
  --text-secondary: #5a6b72;
  --border: #e2e8f0;
  --success: #176b42;
  --success-container: #e3f4ea;
  --warning: #845400;
  --warning-container: #fff2d6;
  --error: #b3261e;
  --error-container: #fdecea;
  --neutral-container: #eceff2;
  --shadow: 0 2px 8px #14252b12;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #0b4650;
    --primary: #66d9e8;
    --on-primary: #00262c;
    --primary-container: #173a41;
    --on-primary-container: #8fe4ef;
    --background: #12181c;
    --card: #1d252b;
    --input: #161d22;
    --text: #f1f5f7;
    --text-secondary: #a3b1b8;
    --border: #303b43;
    --success: #7fd9a6;
    --success-container: #173526;
    --warning: #ffcb70;
    --warning-container: #3b2e12;
    --error: #ff9b94;
    --error-container: #43201e;
    --neutral-container: #29333a;
    --shadow: none;
  }
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
[tabindex='-1']:focus-visible {
  outline: none;
}
html {
  scroll-padding-bottom: 6rem;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
fieldset {
  margin: 0;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
h3 {
  font-size: 1rem;
  font-weight: 600;
}
a {
  color: var(--primary);
  font-weight: 600;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

.column {
  max-width: 36rem;
  margin: 0 auto;
  padding: 0 16px;
}
.page-header {
  padding: 28px 0 80px;
  border-radius: 0 0 28px 28px;
  background: var(--header);
  color: var(--on-header);
}
.page-header p {
  margin-top: 4px;
  font-size: 0.875rem;
}
.page-content {
  margin-top: -64px;
  padding-bottom: 7rem;
}
.page-content,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.progress {
  display: flex;
  gap: 4px;
  margin-top: 16px;
}
.progress span {
  flex: 1;
  height: 4px;
  border-radius: 2px;
  background: var(--on-header-track);
}
.progress .reached {
  background: var(--on-header);
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--shadow);
}
.hint {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.footnote {
  padding: 4px 16px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}

.footnote .icon {
  width: 16px;
  height: 16px;
  vertical-align: -3px;
}

.text-button {
  display: flex;
  flex: none;
  align-items: center;
  min-height: 44px;
  margin-right: -8px;
  padding: 0 8px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

strong {
  font-weight: 600;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.field {
  display: grid;
  gap: 6px;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.input {
  width: 100%;
  min-height: 52px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--input);
}

textarea.input {
  min-height: 76px;
  resize: vertical;
  field-sizing: content;
}

.input::placeholder {
  color: var(--text-secondary);
}

.input:focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
.input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}
.field-error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-size: 0.875rem;
}
.notice.error {
  background: var(--error-container);
  color: var(--error);
  font-weight: 600;
}
.notice.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid var(--primary);
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.text-button:active {
  opacity: 0.8;
}
.button.secondary {
  background: none;
  color: var(--primary);
}
.button.danger {
  border-color: var(--error);
  background: none;
  color: var(--error);
}
.button:disabled {
  border-color: transparent;
  background: var(--neutral-container);
  color: var(--text-secondary);
  cursor: default;
}
.action-bar {
  position: fixed;
  inset: auto 0 0;
  display: flex;
  gap: 12px;
  padding: 12px max(16px, 50% - 17rem) max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--card);
}
.action-bar .button {
  flex: 2;
  padding-inline: 8px;
}
.action-bar .secondary {
  flex: 1;
  min-width: fit-content;
}

.outcome {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 32px 24px;
  text-align: center;
}
.outcome > :is(h2, p) {
  text-wrap: balance;
}

.outcome > p {
  color: var(--text-secondary);
}

.outcome > .button {
  margin-top: 8px;
}
.outcome > .icon {
  width: 72px;
  height: 72px;
  padding: 18px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--on-primary-container);
}
