:root {
  color-scheme: light dark;
  --desk: light-dark(#e8edf5, #0b1120);
  --surface: light-dark(#ffffff, #1f2937);
  --border: light-dark(#e5e7eb, #374151);
  --text: light-dark(#111827, #f9fafb);
  --quiet: light-dark(#4b5563, #9ca3af);
  --primary: #2563eb;
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: var(--desk);
  color: var(--text);
  font:
    13px Poppins-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

#app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
  /* Keeps overlays inside the frame. */
  contain: strict;
}

#switches {
  display: none;
  gap: 12px 24px;
  justify-content: center;
  padding: 6px;
  color: var(--quiet);
}

#switches label {
  display: flex;
  gap: 8px;
  align-items: center;
}

:is(#switches, dialog) :is(input, select, button) {
  margin: 0;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  accent-color: var(--primary);
}

/* A phone on its side is wide too, but never this tall. */
@media (min-width: 760px) and (min-height: 560px) {
  #switches {
    display: flex;
  }

  body:not(.wide) {
    align-items: center;
    justify-content: center;
  }

  body:not(.wide) #app {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border: 10px solid light-dark(#111827, #374151);
    border-radius: 40px;
    box-shadow: 0 24px 60px #11182740;
  }

  body:not(.wide) #switches {
    position: fixed;
    bottom: 24px;
    left: 18px;
    flex-direction: column;
  }
}

dialog {
  box-sizing: border-box;
  width: 350px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
  color: inherit;
  overflow-wrap: anywhere;
}

dialog::backdrop {
  background: #11182799;
}

dialog h2 {
  margin: 0 0 8px;
  font:
    18px Poppins-SemiBold,
    sans-serif;
}

dialog p {
  color: var(--quiet);
}

dialog input,
dialog button {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
}

dialog button {
  cursor: pointer;
}

dialog nav {
  display: grid;
  gap: 4px;
  align-content: start;
  height: 35dvh;
  margin-top: 8px;
  overflow: auto;
}

dialog nav button {
  text-align: left;
}

dialog footer {
  display: flex;
  gap: 8px;
  margin-top: 16px;
}

dialog footer :last-child {
  --surface: var(--primary);
  --border: var(--primary);
  -webkit-text-fill-color: #ffffff;
}
