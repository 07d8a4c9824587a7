/** A record as the phone keeps it. Its kind and fields may come from a newer release. */
export type StoredRecord = {
  kind: string;
  id: string;
  updatedAt: string;
  deletedAt: string | null;
  data: Record<string, unknown>;
  /** Present until the server has answered for this version. */
  unsent?: true;
  /** Why the server would not take this version. */
  refusal?: string;
};

export type Page = Readonly<Record<string, StoredRecord>>;

/**
 * One kind's records, in pages that fill in order of arrival. A record never
 * leaves its page, so an edit copies, re-derives and stores that page alone.
 */
export type Table = readonly Page[];

export type Tables = Readonly<Record<string, Table>>;

const PAGE_SIZE = 250;
const NO_PAGES: Table = [];

export function tableOf(tables: Tables, kind: string): Table {
  return Array.isArray(tables[kind]) ? tables[kind] : NO_PAGES;
}

export function recordsOf(tables: Tables, kind: string): StoredRecord[] {
  return tableOf(tables, kind).flatMap(page => Object.values(page));
}

export function allRecords(tables: Tables): StoredRecord[] {
  return Object.keys(tables).flatMap(kind => recordsOf(tables, kind));
}

const pageNumbersByTable = new WeakMap<Table, Map<string, number>>();

/** Each id's page. It is built on first use, and then handed from each version of a table to the next. */
function pageNumbersOf(table: Table): Map<string, number> {
  const known = pageNumbersByTable.get(table);
  if (known) {
    return known;
  }
  const pageNumbers = new Map<string, number>();
  table.forEach((page, index) =>
    Object.keys(page).forEach(id => pageNumbers.set(id, index)),
  );
  pageNumbersByTable.set(table, pageNumbers);
  return pageNumbers;
}

export function findRecord(
  tables: Tables,
  { kind, id }: { kind: string; id: string },
): StoredRecord | undefined {
  const table = tableOf(tables, kind);
  const index = pageNumbersOf(table).get(id);
  return index === undefined ? undefined : table[index][id];
}

/** Adds or replaces records. Pages and tables that they leave alone keep their identity. */
export function putRecords(tables: Tables, records: StoredRecord[]): Tables {
  const next = { ...tables };
  for (const kind of new Set(records.map(record => record.kind))) {
    next[kind] = putInTable(
      tableOf(tables, kind),
      records.filter(record => record.kind === kind),
    );
  }
  return next;
}

function putInTable(table: Table, records: StoredRecord[]): Table {
  const pages: Record<string, StoredRecord>[] = [...table];
  const last = table[table.length - 1];
  let room = last ? PAGE_SIZE - Object.keys(last).length : 0;

  const pageNumbers = pageNumbersOf(table);
  pageNumbersByTable.delete(table);
  pageNumbersByTable.set(pages, pageNumbers);

  for (const record of records) {
    let index = pageNumbers.get(record.id);
    if (index === undefined) {
      if (room <= 0) {
        pages.push({});
        room = PAGE_SIZE;
      }
      index = pages.length - 1;
      pageNumbers.set(record.id, index);
      room--;
    }
    if (pages[index] === table[index]) {
      pages[index] = { ...table[index] };
    }
    pages[index][record.id] = record;
  }
  return pages;
}
