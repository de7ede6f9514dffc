import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import escapeHtml from 'escape-html';
import { i18n, t } from '../../../i18n';
import type { HttpReply } from '../../../ports/Network';
import { assistantSettings } from './assistantSettings';
import { LOGO, SCRIPT, STYLE } from './pageAssets';
import { MAX_PEER_NAME_LENGTH } from './rules';

interface Markup {
  markup: string;
}

/** The same for everyone: it says nothing of the device or its sheets. */
export function formPage(name = '', error = ''): HttpReply {
  return page(
    t('sharing.page.title'),
    t('sharing.page.intro'),
    html`<form method="post" action="/">
      <label>
        <b>${t('sharing.code.label')}</b>
        <input
          name="code"
          inputmode="numeric"
          autocomplete="off"
          placeholder="······"
          required
          autofocus
        />
      </label>
      ${error && html`<p role="alert">${error}</p>`}
      <label>
        <b>${t('sharing.page.name')}</b>
        <input
          name="name"
          value="${name}"
          maxlength="${String(MAX_PEER_NAME_LENGTH)}"
          placeholder="${t('sharing.peers.unnamed')}"
        />
        <small>${t('sharing.page.nameHint')}</small>
      </label>
      <button>${t('sharing.page.submit')}</button>
    </form>`,
  );
}

export function pairedPage(origin: string, token: string): HttpReply {
  const settings = assistantSettings(origin, token);

  const setting = (name: keyof typeof settings) =>
    html`<figure>
      <figcaption>
        <b>${t(`sharing.page.settings.${name}`)}</b>
        <button data-copied="${t('common.copied')}">${t('common.copy')}</button>
      </figcaption>
      <pre>${settings[name]}</pre>
    </figure>`;

  return page(
    t('sharing.page.pairedTitle'),
    t('sharing.page.pairedIntro'),
    html`<section>
      ${setting('json')}
      <small>${t('sharing.page.keepSecret')}</small>
      <div>
        <details>
          <summary>${t('sharing.page.byHand')}</summary>
          ${setting('url')} ${setting('header')}
        </details>
        <details>
          <summary>${t('sharing.page.localOnly')}</summary>
          ${setting('bridged')}
        </details>
      </div>
    </section>`,
  );
}

function page(title: string, intro: string, content: Markup): HttpReply {
  const nonce = bytesToHex(randomBytes(16));
  const inline = (tag: string, code: string) => ({
    markup: `<${tag} nonce="${nonce}">${code}</${tag}>`,
  });

  const { markup } = html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${t('common.appName')}</title>
        <link
          rel="icon"
          href="data:image/svg+xml,${encodeURIComponent(LOGO)}"
        />
        ${inline('style', STYLE)}
      </head>
      <body>
        <header>${{ markup: LOGO }} ${t('common.appName')}</header>
        <main>
          <hgroup>
            <h1>${title}</h1>
            <p>${intro}</p>
          </hgroup>
          ${content}
        </main>
        <footer>${t('sharing.page.promise')}</footer>
        ${inline('script', SCRIPT)}
      </body>
    </html>`;

  return {
    status: 200,
    headers: {
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': securityPolicy(nonce),
    },
    body: markup,
  };
}

function securityPolicy(nonce: string): string {
  return [
    "default-src 'none'",
    `style-src 'nonce-${nonce}'`,
    `script-src 'nonce-${nonce}'`,
    'img-src data:',
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Escapes whatever text is put into it. */
function html(
  parts: TemplateStringsArray,
  ...values: (string | Markup)[]
): Markup {
  const safe = values.map(value =>
    typeof value === 'string' ? escapeHtml(value) : value.markup,
  );
  return { markup: String.raw({ raw: parts }, ...safe) };
}
