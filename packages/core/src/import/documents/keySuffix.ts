import { parseKey } from '../../chords';

const KEY_SUFFIX = / ?[([](?:key(?: of|:)? )?(\S{1,6}?)(?:,? capo:? (\d{1,2}))?[)\]]$/i;

/** Splits `Title (G)` or `Title (G Capo 2)` into the title and its fields. */
export function splitKeySuffix(text: string): { title: string; fields: string[] } {
  const [suffix = '', key = '', capo] = KEY_SUFFIX.exec(text) ?? [];
  if (!/^\p{Lu}/u.test(key) || !parseKey(key)) return { title: text, fields: [] };
  return {
    title: text.slice(0, -suffix.length),
    fields: [`Key: ${key}`, ...(capo ? [`Capo: ${capo}`] : [])],
  };
}
