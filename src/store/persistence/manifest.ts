import { z } from 'zod';
import { UnreadableData } from './UnreadableData';

export const MANIFEST_KEY = 'longwick/manifest';

const versionedSchema = z.object({ version: z.int().positive() });

const entrySchema = z.object({
  path: z.array(z.union([z.string(), z.number()])).min(1),
  /** The keys whose values, joined, are the section's JSON. */
  pieces: z.array(z.string()).min(1),
  length: z.number(),
});

const manifestSchema = versionedSchema.extend({
  sections: z.array(entrySchema).min(1),
});

export type ManifestEntry = z.infer<typeof entrySchema>;
export type Manifest = z.infer<typeof manifestSchema>;

/** The version is read first, since a newer release may have changed the rest. */
export function parseManifest(text: string, newestKnown: number): Manifest {
  const manifest: unknown = JSON.parse(text);
  if (versionedSchema.parse(manifest).version > newestKnown) {
    throw new UnreadableData('newer');
  }
  return manifestSchema.parse(manifest);
}
