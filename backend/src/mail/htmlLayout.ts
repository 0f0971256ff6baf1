import { escape } from 'html-escaper';

/** Inline, because many mail clients drop style sheets. The class names select the dark colours. */
const STYLES = {
  page: 'margin:0;padding:32px 16px;background:#F4F1EB;color:#1E1A15;font:16px/1.5 -apple-system,BlinkMacSystemFont,Segoe UI,Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere',
  brand: 'margin:0 0 16px 8px;font-size:18px;font-weight:700;color:#824A00',
  card: 'padding:24px;border-radius:22px;background:#FFFFFF',
  heading: 'margin:0;font-size:28px;line-height:1.2',
  paragraph: 'margin:16px 0 0',
  inset: 'margin:16px 0 0;padding:16px;border-radius:12px;background:#F4F1EB',
  label: 'font-size:14px;color:#5C554B',
  quote: 'font-size:18px;font-weight:600;white-space:pre-wrap',
  code: 'font:700 22px/1.4 ui-monospace,Menlo,Consolas,monospace;-webkit-user-select:all;user-select:all',
  button:
    'display:block;margin:24px 0;padding:14px 16px;border-radius:999px;background:#F5A623;color:#1E1A15;font-size:18px;font-weight:600;text-align:center;text-decoration:none',
  footer: 'margin:16px 8px 0;font-size:14px;color:#5C554B',
};

const DARK_STYLE_SHEET = `@media (prefers-color-scheme: dark) {
  .page { background: #121214 !important; color: #F6F3EE !important }
  .card { background: #222226 !important }
  .inset { background: #121214 !important }
  .brand { color: #FFC161 !important }
  .label, .footer { color: #BCB8B1 !important }
}`;

export type ContentBlock =
  | { type: 'paragraph'; text: string }
  | { type: 'quote' | 'code'; label: string; text: string }
  | { type: 'button'; label: string; url: string };

/** A mail or a web page. Every string is plain text. */
export interface DocumentContent {
  heading: string;
  blocks: ContentBlock[];
  footer: string;
}

function formatStyle(name: keyof typeof STYLES): string {
  return `class="${name}" style="${STYLES[name]}"`;
}

function renderBlock(block: ContentBlock): string {
  if (block.type === 'paragraph') return `<p ${formatStyle('paragraph')}>${escape(block.text)}</p>`;
  if (block.type === 'button') {
    return `<a ${formatStyle('button')} href="${escape(block.url)}">${escape(block.label)}</a>`;
  }
  return `<div ${formatStyle('inset')}>
<div ${formatStyle('label')}>${escape(block.label)}</div>
<div ${formatStyle(block.type)} dir="auto">${escape(block.text)}</div>
</div>`;
}

export function renderHtml({ heading, blocks, footer }: DocumentContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escape(heading)}</title>
<style>${DARK_STYLE_SHEET}</style>
</head>
<body ${formatStyle('page')}>
<div role="main" style="max-width:440px;margin:0 auto">
<p ${formatStyle('brand')}>Thenabouts</p>
<div ${formatStyle('card')}>
<h1 ${formatStyle('heading')}>${escape(heading)}</h1>
${blocks.map(renderBlock).join('\n')}
</div>
<p ${formatStyle('footer')}>${escape(footer)}</p>
</div>
</body>
</html>`;
}
