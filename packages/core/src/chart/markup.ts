const MARKUP_TAG =
  /<\/?(?:b|i|u|s|t|tt|em|strong|sup|sub|big|small|span|font|strut|sym|img|br)(?: [^<>]{0,200})?\/?>/g;
const VARIABLE = /%\{(?:[^{}]|\{[^{}]{0,40}\}){0,100}\}/g;

/** Removes style tags such as `<b>`, and ChordPro's `%{variables}`, and turns tabs into spaces. */
export function removeMarkup(text: string): string {
  let result = text;
  if (result.includes('<')) result = result.replace(MARKUP_TAG, '');
  if (result.includes('%{')) result = result.replace(VARIABLE, '');
  return result.replaceAll('\t', ' ');
}
