import { detectAttachmentKind } from '@standlight/core';

import type { MemoryServer } from './memoryServer';
import { createErrorResponse } from './responses';

/** Adds PUT and GET /files/{id} to `server`. Returns the stored files by attachment id. */
export function addFileRoutes(server: MemoryServer) {
  const { store } = server;
  const bytesById = new Map<string, Uint8Array>();

  server.addRoute(/^put \/files\/(.+)$/, ({ account, config, pathParameters: [id = ''] }) => {
    const attachment = store.findReadableEntity(account, 'attachment', id);
    if (!attachment) return createErrorResponse(404, 'not_found');
    const { sizeBytes, kind } = attachment.record;
    const bytes = new Uint8Array(config.data);
    if (bytes.length !== sizeBytes) return createErrorResponse(422, 'file_size_mismatch');
    if (detectAttachmentKind(bytes) !== kind) return createErrorResponse(415, 'file_kind_mismatch');
    if (!bytesById.has(id)) {
      bytesById.set(id, bytes);
      store.writeFields(account, attachment, { remotePath: `/files/${id}` });
    }
    return { status: 204 };
  });

  server.addRoute(/^get \/files\/(.+)$/, ({ account, pathParameters: [id = ''] }) => {
    const attachment = store.findReadableEntity(account, 'attachment', id);
    if (!attachment) return createErrorResponse(404, 'not_found');
    const data = bytesById.get(id);
    return data ? { status: 200, data } : createErrorResponse(404, 'file_not_uploaded');
  });

  return bytesById;
}
