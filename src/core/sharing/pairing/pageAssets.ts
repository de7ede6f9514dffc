// The page is whole in itself, since the peer may have no other connection.

export const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 72" fill="#fff" aria-hidden="true">
  <rect width="72" height="72" rx="19" fill="#2563eb"/>
  <path d="M24 15h24a5 5 0 0 1 5 5v7H19v-7a5 5 0 0 1 5-5z"/>
  <path d="M19 30h10v7H19z m12.5 0H53v7H31.5z M19 39.5h10v7H19z m12.5 0H53v7H31.5z"/>
  <path d="M19 49h10v7H19z m12.5 0H53v7H31.5z" opacity=".8"/>
  <path d="M19 58.5h10v7H19z m12.5 0H53v7H31.5z" opacity=".58"/>
  <path d="M19 68h10v7H19z m12.5 0H53v7H31.5z" opacity=".36"/>
</svg>`;

export const SCRIPT = `
// Reloading must not send the code again.
history.replaceState(null, '', '/');

// The newer clipboard API is closed to plain HTTP pages.
for (const button of document.querySelectorAll('[data-copied]')) {
  const label = button.textContent;

  button.onclick = () => {
    getSelection().selectAllChildren(button.closest('figure').querySelector('pre'));

    if (document.execCommand('copy')) {
      getSelection().empty();
      button.textContent = button.dataset.copied;
      setTimeout(() => (button.textContent = label), 2000);
    }
  };
}`;

export const STYLE = `
:root {
  color-scheme: light dark;
  --ground: #f9fafb; --surface: #fff; --well: #f3f4f6; --border: #e5e7eb;
  --text: #111827; --secondary: #5f6675; --outline: #848c9a;
  --accent: #2563eb; --accent-soft: #eff6ff;
  --danger: #b91c1c; --danger-soft: #fef2f2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #111827; --surface: #1f2937; --well: #111827; --border: #374151;
    --text: #f9fafb; --secondary: #b0b7c3; --outline: #8b94a3;
    --accent: #8abefd; --accent-soft: #1e3a5f;
    --danger: #fca5a5; --danger-soft: #47262e;
  }
}

* { box-sizing: border-box; margin: 0; min-width: 0; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 1px; }

body {
  display: grid; align-content: center; gap: 20px;
  max-width: 34rem; min-height: 100vh; margin: auto; padding: 24px 16px;
  background: var(--ground); color: var(--text);
  font: 0.9375rem/1.5 Poppins, system-ui, sans-serif;
}

header { display: flex; align-items: center; gap: 12px; font-size: 1.3rem; font-weight: 700; }
header svg { width: 38px; }
footer { text-align: center; }
footer, small { color: var(--secondary); font-size: 0.8125rem; }

main {
  overflow: hidden; border-radius: 20px; background: var(--surface);
  box-shadow: 0 0 0 1px var(--border), 0 8px 28px #11182714;
}

hgroup {
  padding: 24px; color: #fff;
  background:
    radial-gradient(circle at 97% 0, #ffffff1a 96px, transparent 97px),
    radial-gradient(circle at 80% 115%, #ffffff1a 52px, transparent 53px), #2563eb;
}
h1 { margin-bottom: 4px; font-size: 1.3rem; }

form, section { display: grid; gap: 20px; padding: 24px; }
label, figure { display: grid; gap: 6px; }
b, summary { font-size: 0.875rem; font-weight: 600; }

input {
  width: 100%; min-height: 48px; padding: 0 14px;
  border: 1px solid var(--outline); border-radius: 10px;
  background: none; color: inherit; font: inherit; font-size: 1rem;
}
::placeholder { color: var(--outline); }

pre, [name=code] { font-family: 'IBM Plex Mono', ui-monospace, Consolas, monospace; }
[name=code] { min-height: 64px; font-size: 2rem; letter-spacing: 0.35em; text-align: center; }

[role=alert] {
  padding: 12px 14px; border-radius: 12px;
  background: var(--danger-soft); color: var(--danger); font-size: 0.875rem;
}

button {
  min-height: 48px; padding: 0 16px; border: 0; border-radius: 8px; cursor: pointer;
  background: #2563eb; color: #fff; font: inherit; font-weight: 600;
}
button:active { opacity: 0.7; }
form button { box-shadow: 0 4px 12px #2563eb47; }

figcaption { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
figcaption button {
  flex: none; min-width: 84px; min-height: 44px;
  background: var(--accent-soft); color: var(--accent); font-size: 0.875rem;
}

pre {
  padding: 14px; border-radius: 12px; background: var(--well);
  font-size: 0.8125rem; white-space: pre-wrap; word-break: break-all;
}

details { border-top: 1px solid var(--border); }
details figure { margin-bottom: 16px; }
summary { padding: 12px 0; cursor: pointer; }`;
