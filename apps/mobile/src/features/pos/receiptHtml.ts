import type { ReceiptContent, ReceiptRow } from "./receipt";

// The width suits an 80 mm roll, and is centred on larger paper.
const STYLE = `
  body { max-width: 72mm; margin: 0 auto; padding: 4mm 0; font: 12px/1.4 sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 16px; text-align: center; }
  p { margin: 2px 0; text-align: center; white-space: pre-line; }
  img { display: block; max-width: 24mm; max-height: 24mm; margin: 0 auto 2mm; }
  table { width: 100%; margin: 2mm 0; padding-top: 2mm; border-top: 1px dashed; }
  td { vertical-align: top; }
  td + td { text-align: right; white-space: nowrap; }
  small { display: block; }
  .strong { font-size: 14px; font-weight: bold; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderRow({ label, detail, value, isStrong }: ReceiptRow): string {
  const detailHtml = detail ? `<small>${escapeHtml(detail)}</small>` : "";
  return `<tr class="${isStrong ? "strong" : ""}"><td>${escapeHtml(label)}${detailHtml}</td><td>${escapeHtml(value)}</td></tr>`;
}

function renderParagraphs(lines: string[]): string {
  return lines.map(line => `<p>${escapeHtml(line)}</p>`).join("");
}

export function renderReceiptHtml(content: ReceiptContent, logoUrl: string | null): string {
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escapeHtml(content.title)}</title><style>${STYLE}</style></head><body>`,
    logoUrl ? `<img alt="" src="${escapeHtml(logoUrl)}">` : "",
    `<h1>${escapeHtml(content.title)}</h1>`,
    renderParagraphs(content.headerLines),
    ...content.sections.map(rows => `<table>${rows.map(renderRow).join("")}</table>`),
    renderParagraphs(content.footerLines),
    "</body></html>"
  ].join("");
}
