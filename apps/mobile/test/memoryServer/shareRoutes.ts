import { randomUUID } from 'node:crypto';

import { remove } from 'es-toolkit';

import type { Schemas } from '@/api/types';

import type { MemoryServer } from './memoryServer';
import { createErrorResponse } from './responses';

/** Adds the routes that manage the links of one account, and returns its active links. */
export function addShareRoutes(server: MemoryServer) {
  const links: Schemas['ShareLinkSummary'][] = [];
  server.addRoute(/^get \/share-links$/, () => ({ status: 200, data: [...links] }));
  server.addRoute(/^post \/share-links$/, ({ account, config }) => {
    const target: Schemas['ShareTarget'] = JSON.parse(config.data);
    if (!server.store.findEntity(account, target.targetType, target.targetId)) {
      return createErrorResponse(404, 'entity_not_found');
    }
    const id = randomUUID();
    const url = `https://standlight.test/s/${id.replaceAll('-', '')}`;
    links.unshift({
      ...target,
      id,
      url,
      title: 'Shared title',
      createdAt: new Date().toISOString(),
    });
    return { status: 200, data: links[0] };
  });
  server.addRoute(/^delete \/share-links\/(.+)$/, ({ pathParameters: [linkId] }) => {
    remove(links, (link) => link.id === linkId);
    return { status: 204 };
  });
  return links;
}
