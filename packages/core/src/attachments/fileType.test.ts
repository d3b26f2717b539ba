import { expect, it } from 'vitest';

import { detectAttachmentKind, needsImageConversion } from './fileType';

it.each([
  ['PDF', '%PDF-1.7', 'pdf', false],
  ['PDF after a mail header', 'Content-Type: application/pdf\r\n\r\n%PDF-1.4', 'pdf', false],
  ['JPEG', '\xff\xd8\xff\xe1', 'image', true],
  ['PNG', '\x89PNG\r\n', 'image', false],
  ['WebP', 'RIFF\n\0\0\0WEBP', 'image', false],
  ['HEIC', '\0\0\0\x18ftypheic', null, true],
  ['MP4', '\0\0\0\x18ftypmp42', null, false],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg">', null, false],
  ['an empty file', '', null, false],
])('classifies %s', (_name, header, expectedKind, expectedConversion) => {
  const bytes = Uint8Array.from(header, (character) => character.charCodeAt(0));

  expect(detectAttachmentKind(bytes)).toBe(expectedKind);
  expect(needsImageConversion(bytes)).toBe(expectedConversion);
});
