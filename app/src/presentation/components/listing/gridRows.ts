export const COLUMN_COUNT = 2;

export type GridRow<Item> =
  | { type: 'items'; key: string; items: Item[] }
  | { type: 'inserted'; key: string; insertIndex: number };

/** Groups `items` into rows, with an inserted row after every `insertInterval` items. */
export function buildGridRows<Item extends { id: string }>(
  items: readonly Item[],
  insertInterval = Infinity,
): GridRow<Item>[] {
  const rows: GridRow<Item>[] = [];
  items.forEach((item, index) => {
    const lastRow = rows.at(-1);
    if (lastRow?.type === 'items' && lastRow.items.length < COLUMN_COUNT) {
      lastRow.items.push(item);
    } else {
      rows.push({ type: 'items', key: item.id, items: [item] });
    }
    const itemCount = index + 1;
    if (itemCount % insertInterval === 0) {
      const insertIndex = itemCount / insertInterval - 1;
      rows.push({ type: 'inserted', key: `inserted-${insertIndex}`, insertIndex });
    }
  });
  return rows;
}
