import { compact } from 'es-toolkit';

import { escapeMarkup } from '../escapeMarkup';
import { renderFontSize, type StyleName } from './styles';
import { convertToTwips } from './units';

/** Sizes are in points. */
export interface ParagraphOptions {
  fontSize?: number;
  indent?: number;
  isRightToLeft?: boolean;
  isKeptWithNext?: boolean;
  startsPage?: boolean;
}

export function renderParagraph(
  style: StyleName,
  text: string,
  options: ParagraphOptions = {},
): string {
  const fontSize = options.fontSize ? renderFontSize(options.fontSize) : '';
  // The schema fixes the order of these elements.
  const properties = compact([
    `<w:pStyle w:val="${style}"/>`,
    options.isKeptWithNext && '<w:keepNext/>',
    options.startsPage && '<w:pageBreakBefore/>',
    options.isRightToLeft && '<w:bidi/>',
    options.indent && `<w:ind w:left="${convertToTwips(options.indent)}"/>`,
    fontSize && `<w:rPr>${fontSize}</w:rPr>`,
  ]);
  const direction = options.isRightToLeft && style !== 'Chord' ? '<w:rtl/>' : '';
  const run = `<w:r><w:rPr>${fontSize}${direction}</w:rPr><w:t xml:space="preserve">${escapeMarkup(text)}</w:t></w:r>`;
  return `<w:p><w:pPr>${properties.join('')}</w:pPr>${run}</w:p>`;
}
