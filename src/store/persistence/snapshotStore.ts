import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import type { KeyValueStore } from '../../services/types';
import {
  MANIFEST_KEY,
  parseManifest,
  type Manifest,
  type ManifestEntry,
} from './manifest';
import { cutIntoPieces, isPieceKey, type Piece } from './pieces';
import {
  fromSections,
  toSections,
  type Section,
  type Snapshot,
} from './sections';
import { UnreadableData } from './UnreadableData';

interface SnapshotStore {
  /** Null when nothing was ever saved. */
  read(): Promise<{ version: number; snapshot: Snapshot } | null>;
  /** Call it once at a time. Failed or killed, it leaves the whole old snapshot or the whole new one. */
  write(snapshot: Snapshot): Promise<void>;
}

type StoredSection = Section & ManifestEntry;

const nameOf = (section: Section): string => JSON.stringify(section.path);

/**
 * Keeps a snapshot in a key-value store. No piece is ever overwritten: changed
 * sections go under fresh keys, and one write of the manifest switches to them.
 */
export function createSnapshotStore(
  keyValue: KeyValueStore,
  version: number,
): SnapshotStore {
  let stored = new Map<string, StoredSection>();
  /** The manifest in storage, or null when there is none or a failed write left it in doubt. */
  let storedManifest: string | null = null;

  function remember(manifest: string, sections: StoredSection[]): void {
    storedManifest = manifest;
    stored = new Map(sections.map(section => [nameOf(section), section]));
  }

  async function readSection(entry: ManifestEntry): Promise<StoredSection> {
    const texts = await Promise.all(
      entry.pieces.map(key => keyValue.getItem(key)),
    );
    const text = texts.join('');
    if (text.length !== entry.length) {
      throw new UnreadableData('failed');
    }
    return { ...entry, value: JSON.parse(text) };
  }

  function plan(snapshot: Snapshot, present: Set<string>) {
    const fresh: Piece[] = [];
    const sections = toSections(snapshot).map((section): StoredSection => {
      const old = stored.get(nameOf(section));
      if (
        old?.pieces.every(key => present.has(key)) &&
        isEqual(old.value, section.value)
      ) {
        return { ...old, ...section };
      }
      const text = JSON.stringify(section.value);
      const pieces = cutIntoPieces(text);
      fresh.push(...pieces);
      return {
        ...section,
        pieces: pieces.map(piece => piece.key),
        length: text.length,
      };
    });
    const manifest: Manifest = {
      version,
      sections: sections.map(({ path, pieces, length }) => ({
        path,
        pieces,
        length,
      })),
    };
    return { fresh, sections, manifest: JSON.stringify(manifest) };
  }

  /** A piece that cannot be removed now only takes room, until the next save removes it. */
  async function discard(keys: string[]): Promise<void> {
    await Promise.all(keys.map(key => keyValue.removeItem(key).catch(noop)));
  }

  async function commit(fresh: Piece[], manifest: string): Promise<void> {
    try {
      for (const { key, text } of fresh) {
        await keyValue.setItem(key, text);
      }
      await keyValue.setItem(MANIFEST_KEY, manifest);
    } catch (error) {
      storedManifest = null;
      // Give a full disk its room back, unless the manifest landed despite the error.
      if ((await keyValue.getItem(MANIFEST_KEY)) !== manifest) {
        await discard(fresh.map(piece => piece.key));
      }
      throw error;
    }
  }

  return {
    async read() {
      const text = await keyValue.getItem(MANIFEST_KEY);
      if (text === null) {
        return null;
      }
      const manifest = parseManifest(text, version);
      const sections = await Promise.all(manifest.sections.map(readSection));
      remember(text, sections);
      return { version: manifest.version, snapshot: fromSections(sections) };
    },

    async write(snapshot) {
      const present = (await keyValue.getAllKeys()).filter(isPieceKey);
      const { fresh, sections, manifest } = plan(snapshot, new Set(present));
      if (manifest === storedManifest) {
        return;
      }
      await commit(fresh, manifest);
      remember(manifest, sections);
      const used = new Set(sections.flatMap(section => section.pieces));
      await discard(present.filter(key => !used.has(key)));
    },
  };
}
