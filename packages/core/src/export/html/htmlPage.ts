import type { Size } from '../../layout';
import { escapeMarkup } from '../escapeMarkup';
import { PAGE_MARGIN } from '../pageSize';

interface HtmlPage {
  title: string;
  pageSize: Size;
  css: string;
  bodyHtml: string;
}

const BASE_CSS = `
* { margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: #111; font-family: Helvetica, Arial, sans-serif; font-variant-ligatures: none; }`;

export function createHtmlPage({ title, pageSize, css, bodyHtml }: HtmlPage): string {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeMarkup(title)}</title>
<style>
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: ${PAGE_MARGIN}pt; }${BASE_CSS}${css}
</style>
</head>
<body>
${bodyHtml}
</body>
</html>`;
}

/** Returns an element with escaped `text`, or an empty string if there is no text. */
export function renderText(tagName: string, className: string, text: string | null): string {
  return text
    ? `<${tagName} class="${className}" dir="auto">${escapeMarkup(text)}</${tagName}>`
    : '';
}
