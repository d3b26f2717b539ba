import { describe, expect, it } from 'vitest';

import { buildFolderTree, countSongsByFolder } from './folderTree';

function buildTree(parentIdById: Record<string, string | null>) {
  return buildFolderTree(
    Object.entries(parentIdById).map(([id, parentId]) => ({ id, name: id, parentId })),
  );
}

const listPaths = (parentIdById: Record<string, string | null>) =>
  buildTree(parentIdById).map(({ pathIds }) => pathIds.join('/'));

describe('buildFolderTree', () => {
  it('lists children under their parent, by name', () => {
    expect(listPaths({ Z: null, c: 'a', B: 'a', a: null })).toEqual(['a', 'a/B', 'a/c', 'Z']);
  });

  it('puts a folder whose parent is missing at the top level', () => {
    expect(listPaths({ a: 'missing', b: 'a' })).toEqual(['a', 'a/b']);
  });

  it('puts the folders of a cycle at the top level, with their other children', () => {
    expect(listPaths({ a: 'b', b: 'a', c: 'b', d: 'd' })).toEqual(['a', 'b', 'b/c', 'd']);
  });
});

describe('countSongsByFolder', () => {
  it('counts a song in its folder and in each ancestor', () => {
    const songs = ['a', 'b', 'b', 'missing', null].map((folderId) => ({ folderId }));

    const counts = countSongsByFolder(buildTree({ a: null, b: 'a', c: null }), songs);

    expect(Object.fromEntries(counts)).toEqual({ a: 3, b: 2, c: 0 });
  });
});
