/** The saved slices of the state, by name. */
export type Snapshot = Record<string, unknown>;

/** Steps into a snapshot: a number is an array's index, and a string an object's key. */
type Path = (string | number)[];

/** A part of a snapshot that is written whole, and only when it has changed. */
export interface Section {
  path: Path;
  value: unknown;
}

/** How far below each saved slice its sections lie: records go by kind and page, the shelf by owner first. */
const SECTION_DEPTH = { device: 0, account: 0, records: 2, shelf: 3 };

export const SAVED_SLICES = Object.keys(SECTION_DEPTH);

function descend(value: unknown, path: Path, depth: number): Section[] {
  if (depth === 0) {
    return [{ path, value }];
  }
  const children: [string | number, unknown][] = Array.isArray(value)
    ? [...value.entries()]
    : Object.entries(value as object);
  return children.flatMap(([step, child]) =>
    descend(child, [...path, step], depth - 1),
  );
}

export function toSections(snapshot: Snapshot): Section[] {
  return Object.entries(SECTION_DEPTH).flatMap(([slice, depth]) =>
    descend(snapshot[slice], [slice], depth),
  );
}

/** It goes by the paths alone, so it also joins sections that an older release cut differently. */
export function fromSections(sections: Section[]): Snapshot {
  const snapshot: Snapshot = {};
  for (const { path, value } of sections) {
    let parent = snapshot;
    path.slice(0, -1).forEach((step, index) => {
      parent[step] ??= typeof path[index + 1] === 'number' ? [] : {};
      parent = parent[step] as Snapshot;
    });
    parent[path[path.length - 1]] = value;
  }
  return snapshot;
}
