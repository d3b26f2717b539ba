/** Validators and defaults, built from the real server's OpenAPI file. */
import { mapValues, omit, upperFirst } from 'es-toolkit';
import { z } from 'zod';

import { ENTITY_TABLES } from '@/db/schema';

import openApi from '../../../../server/openapi.json';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const READ_ONLY_FIELDS = [
  'id',
  'libraryId',
  'updatedAt',
  'createdBy',
  'bodyUpdatedAt',
  'overwrittenChangeId',
  'sourceSongId',
  'remotePath',
];

function getDefaultValue(property: JsonSchema): unknown {
  if (property.type === 'array') return [];
  return property.anyOf ? null : property.default;
}

function buildRecordSchema(entityType: string) {
  const schemas: Record<string, unknown> = openApi.components.schemas;
  const schema = schemas[`${upperFirst(entityType)}Record`];
  const { properties } = schema as { properties: Record<string, JsonSchema> };
  const writableProperties = omit(properties, READ_ONLY_FIELDS);
  const defaults = mapValues(properties, getDefaultValue);
  return {
    defaults,
    requiredFields: Object.keys(writableProperties).filter((name) => defaults[name] === undefined),
    fieldsValidator: z.fromJSONSchema({
      type: 'object',
      properties: writableProperties,
      additionalProperties: false,
    }),
  };
}

export const RECORD_SCHEMAS = mapValues(ENTITY_TABLES, (_table, entityType) =>
  buildRecordSchema(entityType),
);
