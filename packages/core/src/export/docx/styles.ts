import { compact } from 'es-toolkit';

import { convertToHalfPoints, convertToTwips } from './units';

interface ParagraphStyle {
  /** In points, as is `spaceAfter`. */
  fontSize?: number;
  spaceAfter?: number;
  isMonospace?: boolean;
  isBold?: boolean;
  isItalic?: boolean;
  isMuted?: boolean;
}

/** Named styles, so that a user can restyle all chords at once. */
const STYLE_BY_NAME = {
  Title: { fontSize: 20, isBold: true },
  Details: { fontSize: 10, spaceAfter: 1 },
  Lyric: { spaceAfter: 2 },
  Chord: { isBold: true },
  Cue: {},
  Section: { spaceAfter: 2, isBold: true, isMuted: true },
  Remark: { spaceAfter: 2, isItalic: true, isMuted: true },
  Tablature: { isMonospace: true },
  Grid: { spaceAfter: 2, isMonospace: true, isBold: true },
  Credit: { fontSize: 9, isMuted: true },
} satisfies Record<string, ParagraphStyle>;

export type StyleName = keyof typeof STYLE_BY_NAME;

function renderFont(name: string): string {
  return `<w:rFonts w:ascii="${name}" w:hAnsi="${name}" w:cs="${name}"/>`;
}

function renderStyle([name, style]: [string, ParagraphStyle]): string {
  const runProperties = compact([
    style.isMonospace && renderFont('Courier New'),
    style.isBold && '<w:b/><w:bCs/>',
    style.isItalic && '<w:i/><w:iCs/>',
    style.isMuted && '<w:color w:val="555555"/>',
    style.fontSize && renderFontSize(style.fontSize),
  ]);
  return (
    `<w:style w:type="paragraph" w:styleId="${name}"><w:name w:val="${name}"/><w:qFormat/>` +
    `<w:pPr><w:spacing w:after="${convertToTwips(style.spaceAfter ?? 0)}"/></w:pPr>` +
    `<w:rPr>${runProperties.join('')}</w:rPr></w:style>`
  );
}

export function renderFontSize(fontSize: number): string {
  const halfPoints = convertToHalfPoints(fontSize);
  return `<w:sz w:val="${halfPoints}"/><w:szCs w:val="${halfPoints}"/>`;
}

/** Proofing is off, because Word would underline each chord and each part of a word. */
export function renderStyles(): string {
  const defaults = `<w:rPrDefault><w:rPr>${renderFont('Arial')}<w:noProof/></w:rPr></w:rPrDefault>`;
  const styles = Object.entries(STYLE_BY_NAME).map(renderStyle);
  return `<w:docDefaults>${defaults}</w:docDefaults>${styles.join('')}`;
}
