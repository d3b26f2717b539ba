import { uniqBy } from 'es-toolkit';

import {
  DURATION_SECONDS_RANGE,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  type Range,
  TEMPO_RANGE,
} from '../library/limits';
import { removeMarkup } from './markup';

function roundWithin(value: number, { min, max }: Range): number | null {
  const roundedValue = Math.round(value);
  return roundedValue >= min && roundedValue <= max ? roundedValue : null;
}

/** Reads `120`, `72.5 bpm` or `♩ = 96`; returns null for a missing or unplayable tempo. */
export function readTempo(text: string): number | null {
  const number = /(?<![\d/])\d{2,4}(?:[.,]\d{1,3})?/.exec(text)?.[0];
  return number ? roundWithin(Number(number.replace(',', '.')), TEMPO_RANGE) : null;
}

export function readTimeSignature(text: string): string | null {
  if (text === 'C') return '4/4';
  const match = /^([1-9]|[12]\d|3[0-2]) ?\/ ?(16|32|[1248])(?!\d)/.exec(text);
  return match && `${match[1]}/${match[2]}`;
}

/** Reads `225`, `3:45` or `1:03:45` as seconds. */
export function readDuration(text: string): number | null {
  const clockTime = /^\d{1,5}(?:(?::\d\d){1,2}|(?:\.\d+)?(?= ?s|$))/.exec(text)?.[0];
  if (!clockTime) return null;
  const seconds = clockTime.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return roundWithin(seconds, DURATION_SECONDS_RANGE);
}

/** Reduces `text` to one line of at most `maxLength` code units; null if nothing is left. */
export function readName(text: string, maxLength: number): string | null {
  const name = removeMarkup(text)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, maxLength);
  return name.replace(/[\ud800-\udbff]$/, '').trimEnd() || null;
}

/** Reads lists that are separated by commas or semicolons. */
export function readTags(lists: string[]): string[] {
  const tags = lists
    .flatMap((list) => list.split(/[,;]/))
    .flatMap((tag) => readName(tag, MAX_TAG_LENGTH) ?? []);
  return uniqBy(tags, (tag) => tag.toLowerCase()).slice(0, MAX_TAG_COUNT);
}
