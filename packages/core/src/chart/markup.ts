const MARKUP_TAG =
  /<\/?(?:b|i|u|s|t|tt|em|strong|sup|sub|big|small|span|font|strut|sym|img|br)(?: [^<>]{0,200})?\/?>/g;
const TAG_LIKE_REMARK = /<([a-z][a-z ]{2,30})>/gi;
const VARIABLE = /%\{(?:[^{}]|\{[^{}]{0,40}\}){0,100}\}/g;

/** Removes style tags such as `<b>`, and ChordPro's `%{variables}`, and turns tabs into spaces. */
export function removeMarkup(text: string): string {
  let result = text;
  if (result.includes('<'))
    result = result.replace(MARKUP_TAG, '').replace(TAG_LIKE_REMARK, '($1)');
  if (result.includes('%{')) result = result.replace(VARIABLE, '');
  return result.replaceAll('\t', ' ');
}
