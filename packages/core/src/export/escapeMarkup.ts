import { escape } from 'es-toolkit';

/** XML forbids these even as character references, and Word then refuses the whole file. */
const FORBIDDEN_CHARACTERS = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

/** Escapes one line of text for HTML or XML. */
export function escapeMarkup(text: string): string {
  return escape(text.replace(FORBIDDEN_CHARACTERS, ' '));
}
