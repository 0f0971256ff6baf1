import { renderHtml, type ContentBlock, type DocumentContent } from './htmlLayout';
import type { MailMessage } from './mailer';

function renderTextBlock(block: ContentBlock): string {
  if (block.type === 'paragraph') return block.text;
  return `${block.label}:\n${block.type === 'button' ? block.url : block.text}`;
}

/** Renders the text and the HTML part from the same `content`. */
export function composeMail(
  to: string,
  content: DocumentContent,
  subject = content.heading,
): MailMessage {
  const paragraphs = [content.heading, ...content.blocks.map(renderTextBlock), content.footer];
  return { to, subject, text: `${paragraphs.join('\n\n')}\n`, html: renderHtml(content) };
}
