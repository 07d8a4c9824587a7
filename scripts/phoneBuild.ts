import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

export const inPackages = (file: string) =>
  path.join(ROOT, 'node_modules', file);

/** Runs a program quietly and returns its output. A failure throws with all that it said. */
export function run(program: string, args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw error ?? new Error(stdout + stderr);
  }
  return stdout;
}

export const runNode = (script: string, args: string[]) =>
  run(process.execPath, [inPackages(script), ...args]);

export function emptyBuildFolder(...names: string[]): string {
  const folder = path.join(ROOT, 'build', ...names);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Bundles as Gradle and Xcode do. `modules` are relative to the project. */
export function metroBundle(
  kind: 'release' | 'debug',
  platform: PhonePlatform,
) {
  const folder = emptyBuildFolder(kind, platform);
  const script = path.join(folder, 'index.js');
  const sourceMap = `${script}.map`;
  runNode('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${kind === 'debug' ? 'dev/phone/index.js' : 'index.js'}`,
    `--dev=${kind === 'debug'}`,
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);
  const sources: string[] = JSON.parse(readFileSync(sourceMap, 'utf8')).sources;
  const modules = sources.map(source => path.relative(ROOT, source));
  return { folder, script, sourceMap, modules };
}

/** Ends a script's failure with its message alone. */
export function runScript(main: () => void): void {
  try {
    main();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
