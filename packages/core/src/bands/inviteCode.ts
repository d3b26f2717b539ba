const CODE_PATTERN = /^[A-Z0-9]{8}$/;
const LINK_PATTERN = /\/join\/([a-z0-9]+)/i;
/** Includes the dashes that keyboards substitute and the invisible marks that messengers add. */
const SEPARATOR_PATTERN = /[\s\u200b-\u2015\u202a-\u202e-]/g;

/** Reads a typed code or a pasted invite link. Returns `null` if `text` is neither. */
export function parseInviteCode(text: string): string | null {
  const code = (LINK_PATTERN.exec(text)?.[1] ?? text).replace(SEPARATOR_PATTERN, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
