import * as core from '@standlight/core';
import { getTableColumns } from 'drizzle-orm';
import { difference, upperFirst } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { expect, it } from 'vitest';

import { deriveSongColumns } from '@/db/derivedColumns';
import { ENTITY_TABLES } from '@/db/schema';
import { BATCH_LIMITS } from '@/sync/push';

import openApi from '../../server/openapi.json';

const { schemas } = openApi.components;

/** Returns the JSON schema of a field, without its `null` alternative. */
function getFieldSchema(schemaName: string, fieldName: string) {
  const schema = get(schemas, [schemaName, 'properties', fieldName]);
  return schema.anyOf?.[0] ?? schema;
}

function toBounds({ min, max }: { min: number; max: number }) {
  return { minimum: min, maximum: max };
}

it.each([
  ['SongRecord', 'title', { maxLength: core.MAX_TITLE_LENGTH }],
  ['SongRecord', 'artist', { maxLength: core.MAX_ARTIST_LENGTH }],
  ['SongRecord', 'body', { maxLength: core.MAX_BODY_BYTES }],
  ['SongRecord', 'notation', { enum: core.NOTATIONS }],
  ['SongRecord', 'tempo', toBounds(core.TEMPO_RANGE)],
  ['SongRecord', 'durationSeconds', toBounds(core.DURATION_SECONDS_RANGE)],
  ['SongRecord', 'scrollSecondsPerScreen', toBounds(core.SCROLL_SECONDS_RANGE)],
  ['SongRecord', 'tags', { maxItems: core.MAX_TAG_COUNT }],
  ['SongRecord', 'tags', { items: { maxLength: core.MAX_TAG_LENGTH } }],
  ['FolderRecord', 'name', { maxLength: core.MAX_NAME_LENGTH }],
  ['SetlistRecord', 'name', { maxLength: core.MAX_NAME_LENGTH }],
  ['SetlistEntryRecord', 'note', { maxLength: core.MAX_ENTRY_NOTE_LENGTH }],
  ['AttachmentRecord', 'fileName', { maxLength: core.MAX_FILE_NAME_LENGTH }],
  ['AttachmentRecord', 'sizeBytes', { maximum: core.MAX_ATTACHMENT_BYTES }],
  ['SongPreferenceRecord', 'transpose', toBounds(core.TRANSPOSE_RANGE)],
  ['SongPreferenceRecord', 'capo', toBounds(core.CAPO_RANGE)],
  ['SongPreferenceRecord', 'instrument', { enum: core.INSTRUMENTS }],
  ['SongPreferenceRecord', 'scrollSecondsPerScreen', toBounds(core.SCROLL_SECONDS_RANGE)],
  ['EntryPreferenceRecord', 'capo', toBounds(core.CAPO_RANGE)],
  ['UserSettingsRecord', 'fontScale', toBounds(core.FONT_SCALE_RANGE)],
  ['UserSettingsRecord', 'scrollSecondsPerScreen', toBounds(core.SCROLL_SECONDS_RANGE)],
  ['PushRequest', 'changes', { maxItems: BATCH_LIMITS.maxChangeCount }],
])("%s.%s has the app's limit %j", (schemaName, fieldName, expectedLimit) => {
  expect(getFieldSchema(schemaName, fieldName)).toMatchObject(expectedLimit);
});

it('the server accepts each key that the app can store', () => {
  const pattern = new RegExp(getFieldSchema('SongRecord', 'originalKey').pattern);
  const texts = [...'ABCDEFGH'].flatMap((letter) =>
    ['', '#', 'b', '##', 'bb', 'm', '#m', 'bm'].map((suffix) => letter + suffix),
  );

  const keys = texts.flatMap((text) => core.parseKey(text) ?? []);

  expect(keys.filter((key) => !pattern.test(key))).toEqual([]);
});

it.each(Object.entries(ENTITY_TABLES))('a %s record has each synced column', (name, table) => {
  const derivedColumns = Object.keys(deriveSongColumns({ title: '', artist: '', body: '' }));
  const deviceColumns = [...derivedColumns, 'localPath', 'uploadState'];
  const recordFields = Object.keys(get(schemas, [`${upperFirst(name)}Record`, 'properties']));

  const syncedColumns = difference(Object.keys(getTableColumns(table)), deviceColumns);

  expect(difference(syncedColumns, recordFields)).toEqual([]);
});
