import { compact, memoize, uniqBy } from 'es-toolkit';

import type { DocumentFont } from '../glyphWidths';
import { matchFont } from './fonts';
import { findChild, findDescendants, getValue, parseTwips, type XmlElement } from './xml';

/** The parts of a Word file that formatting depends on. Each can be absent. */
export type StyleParts = Partial<Record<'styles' | 'fontTable' | 'theme' | 'settings', XmlElement>>;

export interface RunFormat {
  font: DocumentFont;
  fontSize: number;
  /** The size of superscripts and subscripts relative to `fontSize`; otherwise 1. */
  scale: number;
  isBold: boolean;
  isHidden: boolean;
}

/** Lengths are in points. */
export interface ParagraphFormat {
  indent: number;
  firstLineIndent: number;
  isCentered: boolean;
  isHeading: boolean;
  isContentsEntry: boolean;
  hasPageBreakBefore: boolean;
  spaceBefore: number;
  findNextTabStop: (x: number) => number;
  getRunFormat: (run: XmlElement) => RunFormat;
}

/** Property elements, from the one that takes precedence to the document's defaults. */
type Cascade = XmlElement[];

const DEFAULT_FONT_NAME = 'Times New Roman';
const DEFAULT_FONT_SIZE = 10;
const DEFAULT_TAB_INTERVAL = 36;
const SUPERSCRIPT_SCALE = 0.65;
/** Ends a cycle of styles that are based on each other. */
const MAX_STYLE_DEPTH = 10;

/** Resolves the formatting of paragraphs and runs through their styles and the defaults. */
export class StyleSheet {
  private readonly styles: XmlElement[];
  private readonly defaults?: XmlElement;
  private readonly defaultStyleId?: string;
  private readonly tabInterval: number;
  private readonly getFont: (name: string) => DocumentFont;
  private readonly getThemeFontName: (name: string) => string | undefined;

  constructor({ styles, fontTable, theme, settings }: StyleParts) {
    this.styles = findDescendants(styles, 'style');
    this.defaults = findChild(styles, 'styles', 'docDefaults');
    this.defaultStyleId = this.styles.find(
      ({ attributes }) => attributes.type === 'paragraph' && attributes.default === '1',
    )?.attributes.styleId;
    this.tabInterval =
      parseTwips(getValue(settings, 'settings', 'defaultTabStop')) || DEFAULT_TAB_INTERVAL;
    this.getFont = memoize((name: string) => matchFont(name, fontTable));
    this.getThemeFontName = memoize((name: string) => {
      const [font] = findDescendants(theme, name.startsWith('major') ? 'majorFont' : 'minorFont');
      return findChild(font, 'latin')?.attributes.typeface;
    });
  }

  getParagraphFormat(paragraph: XmlElement): ParagraphFormat {
    const styleId = getValue(paragraph, 'pPr', 'pStyle') ?? this.defaultStyleId;
    const styles = this.listStyleChain(styleId);
    const cascade = listProperties('pPr', [
      paragraph,
      ...styles,
      findChild(this.defaults, 'pPrDefault'),
    ]);
    const styleName = getValue(styles[0], 'name') ?? styleId ?? '';
    const getLength = (name: string, attribute: string): number =>
      parseTwips(getAttribute(cascade, name, attribute));
    const tabStops = listTabStops(cascade);
    return {
      indent: getLength('ind', 'left') || getLength('ind', 'start'),
      firstLineIndent: getLength('ind', 'firstLine') - getLength('ind', 'hanging'),
      isCentered: getAttribute(cascade, 'jc') === 'center',
      isHeading: /^(?:title|heading ?[12])$/i.test(styleName),
      isContentsEntry: /^toc ?(?:\d|heading)$/i.test(styleName),
      hasPageBreakBefore: isEnabled(cascade, 'pageBreakBefore'),
      spaceBefore: getLength('spacing', 'before'),
      findNextTabStop: (x) =>
        tabStops.find((stop) => stop > x) ??
        (Math.floor(x / this.tabInterval) + 1) * this.tabInterval,
      getRunFormat: (run) => this.getRunFormat(run, styles),
    };
  }

  private getRunFormat(run: XmlElement, paragraphStyles: XmlElement[]): RunFormat {
    const styles = [...this.listStyleChain(getValue(run, 'rPr', 'rStyle')), ...paragraphStyles];
    const cascade = listProperties('rPr', [run, ...styles, findChild(this.defaults, 'rPrDefault')]);
    const [fontName = DEFAULT_FONT_NAME] = compact(
      cascade.map((properties) => {
        const { ascii, asciiTheme } = findChild(properties, 'rFonts')?.attributes ?? {};
        return asciiTheme ? this.getThemeFontName(asciiTheme) : ascii;
      }),
    );
    return {
      font: this.getFont(fontName),
      fontSize: Number(getAttribute(cascade, 'sz')) / 2 || DEFAULT_FONT_SIZE,
      scale: getAttribute(cascade, 'vertAlign')?.endsWith('script') ? SUPERSCRIPT_SCALE : 1,
      isBold: isEnabled(cascade, 'b'),
      isHidden: isEnabled(cascade, 'vanish'),
    };
  }

  private listStyleChain(styleId: string | undefined, depth = 0): XmlElement[] {
    if (styleId === undefined || depth === MAX_STYLE_DEPTH) return [];
    const style = this.styles.find(({ attributes }) => attributes.styleId === styleId);
    return style ? [style, ...this.listStyleChain(getValue(style, 'basedOn'), depth + 1)] : [];
  }
}

function listProperties(name: 'pPr' | 'rPr', owners: (XmlElement | undefined)[]): Cascade {
  return compact(owners.map((owner) => findChild(owner, name)));
}

function getAttribute(cascade: Cascade, name: string, attribute = 'val'): string | undefined {
  return cascade
    .map((properties) => findChild(properties, name)?.attributes[attribute])
    .find((value) => value !== undefined);
}

function isEnabled(cascade: Cascade, name: string): boolean {
  const [property] = compact(cascade.map((properties) => findChild(properties, name)));
  return property !== undefined && !['0', 'false', 'off'].includes(property.attributes.val ?? '');
}

function listTabStops(cascade: Cascade): number[] {
  const tabs = cascade.flatMap((properties) => findChild(properties, 'tabs')?.children ?? []);
  return uniqBy(tabs, ({ attributes }) => attributes.pos)
    .filter(({ attributes }) => attributes.val !== 'clear')
    .map(({ attributes }) => parseTwips(attributes.pos))
    .sort((first, second) => first - second);
}
