interface TreeItem {
  id: string;
  parentId?: string;
}

/** An item's position in a grid with one column per leaf. A parent's `column` can be fractional. */
export interface TreeNode<Item> {
  item: Item;
  column: number;
  depth: number;
}

/** Returns the items that have no parent among `items`. */
export function findRoots<Item extends TreeItem>(items: Item[]): Item[] {
  return items.filter(({ parentId }) => !items.some(({ id }) => id === parentId));
}

/** Returns the items from the root down to `item`. The server refuses cycles. */
export function getPathFromRoot<Item extends TreeItem>(items: Item[], item: Item): Item[] {
  const parent = items.find(({ id }) => id === item.parentId);
  return parent ? [...getPathFromRoot(items, parent), item] : [item];
}

/** Lays out `root` and its descendants in pre-order, with each parent centred above its leaves. */
export function layOutTree<Item extends TreeItem>(items: Item[], root: Item) {
  let columnCount = 0;

  function layOutSubtree(item: Item, depth: number): TreeNode<Item>[] {
    const firstColumn = columnCount;
    const descendants = items
      .filter(({ parentId }) => parentId === item.id)
      .flatMap((child) => layOutSubtree(child, depth + 1));
    if (descendants.length === 0) columnCount += 1;
    return [{ item, depth, column: (firstColumn + columnCount - 1) / 2 }, ...descendants];
  }

  const nodes = layOutSubtree(root, 0);
  return { nodes, columnCount, rowCount: Math.max(...nodes.map(({ depth }) => depth)) + 1 };
}
