import { utf8fromString as encodeUtf8 } from '@exodus/bytes/utf8.js';

import type { Size } from '../../layout';
import type { ExportDocument } from '../types';
import { renderBody } from './documentBody';
import { renderStyles } from './styles';

const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const MIME_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.wordprocessingml';
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

export const DOCX_MIME_TYPE = `${MIME_TYPE_PREFIX}.document`;

const CONTENT_TYPES = `<Types xmlns="${SCHEMA_URL}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/word/document.xml" ContentType="${DOCX_MIME_TYPE}.main+xml"/>
<Override PartName="/word/styles.xml" ContentType="${MIME_TYPE_PREFIX}.styles+xml"/>
<Override PartName="/word/settings.xml" ContentType="${MIME_TYPE_PREFIX}.settings+xml"/>
</Types>`;

/** Without this setting, Word opens the file in Compatibility Mode. */
const SETTINGS =
  '<w:compat><w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat>';

/** Returns a Word file in which each song starts a new page. */
export async function createDocx({ songs }: ExportDocument, pageSize: Size): Promise<Uint8Array> {
  const xmlByPath = {
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': renderRelationships({ officeDocument: 'word/document.xml' }),
    'word/_rels/document.xml.rels': renderRelationships({
      styles: 'styles.xml',
      settings: 'settings.xml',
    }),
    'word/document.xml': renderRoot('document', renderBody(songs, pageSize)),
    'word/styles.xml': renderRoot('styles', renderStyles()),
    'word/settings.xml': renderRoot('settings', SETTINGS),
  };
  // Metro would load a static import at startup, because other lazy modules share it.
  const { default: JSZip } = await import('jszip');
  const zip = new JSZip();
  for (const [path, xml] of Object.entries(xmlByPath)) {
    // JSZip's own encoder corrupts a surrogate pair that spans two of its chunks.
    zip.file(path, encodeUtf8(XML_DECLARATION + xml), { createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

function renderRoot(name: string, content: string): string {
  return `<w:${name} xmlns:w="${SCHEMA_URL}/wordprocessingml/2006/main">${content}</w:${name}>`;
}

function renderRelationships(targetByType: Record<string, string>): string {
  const relationships = Object.entries(targetByType).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${SCHEMA_URL}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}
