interface Positioned {
  position: number;
}

const GAP = 1024;

/** Orders rows by hand-set position. Ties, as when two phones each add a row, go by id on both. */
export function byPosition(
  a: Positioned & { id: string },
  b: Positioned & { id: string },
): number {
  return a.position - b.position || Number(a.id > b.id) - Number(a.id < b.id);
}

/** The position of a row added at the end. */
export function nextPosition(rows: readonly Positioned[]): number {
  return rows.reduce((last, row) => Math.max(last, row.position), 0) + GAP;
}

/**
 * The rows to save, with their new positions, after the row at index `from` is dropped at index `to`.
 * That is the moved row alone, unless its new neighbours leave no room between them.
 */
export function positionsAfterMove<Row extends Positioned>(
  rows: readonly Row[],
  from: number,
  to: number,
): Row[] {
  // A sync can remove rows while one is being dragged.
  if (from === to || !rows[from] || !rows[to]) {
    return [];
  }
  const order = rows.filter((_row, index) => index !== from);
  const before = order[to - 1]?.position ?? order[to].position - 2 * GAP;
  const after = order[to]?.position ?? before + 2 * GAP;
  const between = (before + after) / 2;
  if (before < between && between < after) {
    return [{ ...rows[from], position: between }];
  }

  order.splice(to, 0, rows[from]);
  return order.flatMap((row, index) => {
    const position = (index + 1) * GAP;
    return position === row.position ? [] : [{ ...row, position }];
  });
}
