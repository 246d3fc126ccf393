import { findRoots, getPathFromRoot, layOutTree } from '@/utils/knowledge/tree-layout';

const root = { id: 'root' };
const branch = { id: 'branch', parentId: 'root' };
const leaf = { id: 'leaf1', parentId: 'branch' };
const items = [leaf, root, branch, { id: 'leaf2', parentId: 'branch' }, { id: 'leaf3', parentId: 'root' }];

it('gives each leaf a column and centres each parent above its leaves', () => {
  const columns = Object.fromEntries(
    layOutTree(items, root).nodes.map(({ item, column }) => [item.id, column]),
  );

  expect(columns).toEqual({ root: 1, branch: 0.5, leaf1: 0, leaf2: 1, leaf3: 2 });
});

it('lists the path from the root to an item', () => {
  expect(getPathFromRoot(items, leaf)).toEqual([root, branch, leaf]);
});

it('treats an item whose parent is missing as a root', () => {
  expect(findRoots([root, leaf])).toEqual([root, leaf]);
});
