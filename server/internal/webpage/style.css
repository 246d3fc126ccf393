:root {
  --background: #f6f8f6;
  --surface: #ffffff;
  --surface-muted: #eaf0ec;
  --foreground: #1e2021;
  --foreground-muted: #59645f;
  --primary: #4c6b5e;
  --on-primary: #ffffff;
  --primary-soft: #dde8e1;
  --accent: #b2401c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #171a19;
    --surface: #222625;
    --surface-muted: #2e3432;
    --foreground: #f4f6f5;
    --foreground-muted: #a5b3ad;
    --primary: #9dc2b0;
    --on-primary: #12201a;
    --primary-soft: #2a3b34;
    --accent: #f08a66;
  }
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 0 1rem;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.55 Montserrat,
    system-ui,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.4rem;
  padding: 2.5rem 0 1.5rem;
}

main {
  padding: 2rem 1.25rem;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: 0 2px 16px rgb(0 0 0 / 6%);
  overflow-wrap: anywhere;
}

footer {
  padding: 1.5rem 0;
  color: var(--foreground-muted);
  font-size: 0.8125rem;
  text-align: center;
}

h1 {
  margin: 0;
  color: var(--accent);
  font-size: 1.625rem;
  line-height: 1.25;
}

h2 {
  margin: 2rem 0 0;
  font-size: 1.125rem;
}

p {
  margin: 0.5rem 0 1.25rem;
}

a {
  color: var(--primary);
}

ul,
ol {
  margin: 0.5rem 0 1.25rem;
  padding-left: 1.25rem;
}

li + li {
  margin-top: 0.5rem;
}

address {
  display: grid;
  margin-top: 2rem;
  padding: 1rem;
  border-radius: 14px;
  background: var(--surface-muted);
  font-style: normal;
  white-space: pre-line;
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.25rem;
  margin-top: 1rem;
  font-size: 0.875rem;
  line-height: 2.75rem;
}

.wordmark {
  font-size: 1.875rem;
  font-weight: 700;
  letter-spacing: -0.04em;
}

.wordmark span {
  color: var(--primary);
}

.centered {
  max-width: 22rem;
  margin: 0 auto;
  text-align: center;
}

.muted {
  color: var(--foreground-muted);
}

.badge {
  display: grid;
  place-items: center;
  width: 6rem;
  height: 6rem;
  margin: 0 auto 1.25rem;
  border-radius: 50%;
  background: var(--primary-soft);
  color: var(--primary);
}

.button {
  display: block;
  padding: 0.875rem 1.25rem;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-decoration: none;
}

.button.secondary {
  margin-top: 0.75rem;
  background: var(--primary-soft);
  color: var(--foreground);
}

.button:active {
  opacity: 0.7;
}

.selectable {
  display: block;
  padding: 0.875rem 0.5rem;
  border-radius: 14px;
  background: var(--surface-muted);
  font-size: 0.875rem;
  -webkit-user-select: all;
  user-select: all;
}
