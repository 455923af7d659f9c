@font-face {
  font-family: Newsreader;
  font-weight: 500;
  font-display: swap;
  src: url(newsreader-500.ttf);
}
@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url(figtree-400.ttf);
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url(figtree-600.ttf);
}

:root {
  color-scheme: light dark;
  --background: #f7f5f0;
  --surface: #ffffff;
  --text: #182c3c;
  --text-secondary: #54646f;
  --border: rgba(24, 44, 60, 0.12);
  --primary: #1f3a50;
  --on-primary: #ffffff;
  --accent-text: #7d5e20;
  --accent-surface: #f3ead7;
  --danger: #9e4740;
  --danger-surface: #f7e6e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1a23;
    --surface: #182632;
    --text: #ece9e2;
    --text-secondary: #a2b0ba;
    --border: rgba(236, 233, 226, 0.13);
    --primary: #dde6ec;
    --on-primary: #12212d;
    --accent-text: #d6b476;
    --accent-surface: #332f25;
    --danger: #eba097;
    --danger-surface: #3a2627;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 22px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.44 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  height: 150px;
  margin-bottom: 28px;
  padding: 20px;
  border-radius: 28px;
  background: #16314a url(shore.svg) center bottom / cover;
  color: #ffffff;
  font:
    500 1.375rem/1.2 Newsreader,
    Georgia,
    serif;
}

main,
form {
  display: grid;
  gap: 12px;
}

form {
  margin: 12px 0;
}

h1 {
  font:
    500 1.875rem/1.17 Newsreader,
    Georgia,
    serif;
}

h2 {
  margin-top: 16px;
  font:
    500 1.375rem/1.23 Newsreader,
    Georgia,
    serif;
}

ul {
  display: grid;
  gap: 8px;
  padding: 18px 18px 18px 36px;
  border-radius: 22px;
  background: var(--surface);
}

p {
  color: var(--text-secondary);
}

a,
label,
strong {
  color: var(--text);
  font-weight: 600;
}

input,
.button {
  width: 100%;
  min-height: 56px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  font: inherit;
}

input {
  background: var(--surface);
  color: inherit;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

.button {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.danger {
  background: var(--danger-surface);
  color: var(--danger);
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
}

.notice {
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--accent-surface);
  color: var(--accent-text);
  font-size: 0.875rem;
}

.invite-code {
  padding: 20px;
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  font-size: 1.875rem;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-align: center;
  user-select: all;
}

footer {
  margin-top: 24px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
