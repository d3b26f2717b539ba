import { trimEnd } from 'es-toolkit';

import { type AttachmentKind, detectAttachmentKind } from '../attachments';
import { decodeText } from './decodeText';
import { ImportError } from './importError';

export type FileFormat = AttachmentKind | 'zip' | 'text';

export const SPREADSHEET_MESSAGE =
  'Spreadsheets are read as CSV. Save this one as CSV and import that.';
export const AUDIO_MESSAGE =
  "Standlight doesn't play audio or video. Keep this file in your music player.";

const SAMPLE_LENGTH = 1024;
const MAX_CONTROL_RATIO = 0.05;

const ZIP_SIGNATURE = /^PK\p{Cc}{2}/u;

const MESSAGE_BY_SIGNATURE: [RegExp, string][] = [
  [
    /^bplist/,
    "OnSong archives can't be read. In OnSong, back up the library and import the .backup file.",
  ],
  [/^I\x96.\xd7/, "MobileSheets backups can't be read. Export the songs as PDF or ChordPro files."],
  [
    /^\xd0\xcf.\xe0/,
    'This Word or Excel file is in the old format or has a password. Save it as .docx or CSV.',
  ],
  [/^\{\\rtf/, "Rich text (RTF) can't be read. Save it as .docx or plain text."],
  [
    /^SQLite format 3/,
    "This is an app's database. Import OnSong's .backup file or Setlist Helper's CSV export.",
  ],
  [
    /^(?:GIF8[79]a|II\*\0|MM\0\*|BM[^]{4}\0{4}|[^]{4}ftyp(?:hei|mif|avif))/,
    "This kind of picture can't be read. Save it as JPEG or PNG.",
  ],
  [
    /^(?:ID3\p{Cc}|\xff[\xfb\xf3\xf2\xf1]|RIFF[^]{4}WAVE|OggS|fLaC|MThd|FORM[^]{4}AIF|[^]{4}ftyp)/u,
    AUDIO_MESSAGE,
  ],
];

const MARKUP_START = /^\s{0,20}<(?:\?xml|!doctype|html|song[ >])/i;
const ZIP_EXTENSION = /\.(?:zip|docx|sbp|sbpbackup|backup)$/i;

/** Throws for a format that is recognized but not read. */
export function detectFormat(bytes: Uint8Array): FileFormat {
  const header = String.fromCharCode(...bytes.subarray(0, 32));
  const message = MESSAGE_BY_SIGNATURE.find(([signature]) => signature.test(header))?.[1];
  if (message) throw new ImportError(message);
  return ZIP_SIGNATURE.test(header) ? 'zip' : (detectAttachmentKind(bytes) ?? 'text');
}

export function hasZipExtension(fileName: string): boolean {
  return ZIP_EXTENSION.test(fileName);
}

/** Throws if `bytes` are binary data, HTML or XML. */
export function decodePlainText(bytes: Uint8Array): string {
  const text = trimEnd(decodeText(bytes), '\0');
  const sample = text.slice(0, SAMPLE_LENGTH);
  const controlCount = sample.match(/[^\P{Cc}\s]/gu)?.length ?? 0;
  if (controlCount > sample.length * MAX_CONTROL_RATIO) {
    throw new ImportError(
      "This kind of file can't be read. Save it as ChordPro, plain text, PDF or .docx.",
    );
  }
  if (MARKUP_START.test(sample)) {
    throw new ImportError(
      "Web pages and XML can't be read. Export the song as ChordPro, or copy it into Paste.",
    );
  }
  return text;
}
