const STRING_NAME = /^\s{0,40}[{(]?(?:[A-Ha-h][#b]?|[1-6])\s{0,6}[|:[>/)]{0,2}\s{0,6}[-\d]/;
const CHORD_BETWEEN_DASHES = /[-| ][A-G][#b]?(?:m|maj|sus|add)?\d?[-| /]/g;
const FRETS = '(?:[\\dxX]{6}|(?:[\\dxX]\\d?[ -]){5}[\\dxX]\\d?)';
const FINGERING = new RegExp(`(?:^|[\\s:=|([-])${FRETS}(?:$|[\\s|)\\],])`);
const FINGERING_ROW = new RegExp(`^(?:[([]?${FRETS}[)\\]]?(?: +|$)){1,20}$`);
const GUITAR_STRING_NAMES = /^E[ -]*A[ -]*D[ -]*G[ -]*[BH][ -]*E$/i;
const CHORD_NAME_START = /^\W{0,80}(?:[Cc]hords?:|[A-H](?![a-z]{4})|[a-h][#\d])/;
const SPARSE_STRING = /^[A-Ga-g][#b]?\| {0,40}[-\d][- \d^~/\\hpbx|]{2,}$/;
const MIN_DASH_COUNT = 4;

/** Tells whether `text` is one string of a tablature staff, such as `e|--0--2--|`. */
export function isTabLine(text: string): boolean {
  if (text.includes('|') && SPARSE_STRING.test(text.trim())) return true;
  if (!text.includes('-')) return false;
  const dashCount = text.split('-').length - 1;
  if (dashCount < MIN_DASH_COUNT) return false;

  const letterCount = text.replace(/\P{L}/gu, '').length;
  const chordCount = text.trimStart().slice(2).match(CHORD_BETWEEN_DASHES)?.length ?? 0;
  const hasFrets = /-[\dxX]{1,2}[-hpb/\\~^|sr]/.test(text);
  if (letterCount > dashCount + (hasFrets ? 20 : 0) || /\[[A-H][^\]-]{0,12}\]/.test(text)) {
    return false;
  }
  return hasFrets || (chordCount === 0 && (STRING_NAME.test(text) || /\|--|--\|/.test(text)));
}

/** Tells whether `text` is a line of a chord legend, such as `G: 320003`. */
export function isFingeringLine(text: string): boolean {
  return CHORD_NAME_START.test(text) && FINGERING.test(text) && !text.includes('CCLI');
}

/** Tells whether `text` has only fingerings, whose chord names can be on the line above. */
export function isFingeringRow(text: string): boolean {
  return FINGERING_ROW.test(text.trim());
}

/** Tells whether `text` is the heading `EADGBe` of a chord legend. */
export function isStringNameRow(text: string): boolean {
  return GUITAR_STRING_NAMES.test(text.trim());
}
