import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import {
  emptyBuildFolder,
  inPackages,
  metroBundle,
  PLATFORMS,
  ROOT,
  runNode,
  runScript,
  type PhonePlatform,
} from './phoneBuild';

const nativePackages = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(inPackages(name)).some(file => file.endsWith('.podspec')),
);

function refuse(problem: string, names: string[]) {
  if (names.length > 0) {
    throw new Error(`${problem}: ${names.join(', ')}.`);
  }
}

function checkAutolinking() {
  const linked = JSON.parse(
    runNode('react-native/cli.js', ['config']),
  ).dependencies;
  for (const platform of PLATFORMS) {
    refuse(
      `Not autolinked on ${platform}`,
      nativePackages.filter(name => !linked[name]?.platforms[platform]),
    );
    console.log(`${platform}: ${nativePackages.length} packages autolink`);
  }
}

function codegenName(name: string): string | undefined {
  const manifest = readFileSync(inPackages(`${name}/package.json`), 'utf8');
  return JSON.parse(manifest).codegenConfig?.name;
}

function checkCodegen(platform: PhonePlatform) {
  const folder = emptyBuildFolder('codegen', platform);
  runNode('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
    '--forceOutputPath',
  ]);
  const made = readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(
    file => path.parse(file).name,
  );
  const specs = nativePackages.flatMap(name => codegenName(name) ?? []);
  refuse(
    `Codegen made nothing on ${platform} for`,
    specs.filter(spec => !made.includes(spec)),
  );
  console.log(`${platform}: codegen ran for ${specs.length} packages`);
}

runScript(() => {
  checkAutolinking();
  PLATFORMS.forEach(checkCodegen);
  for (const platform of PLATFORMS) {
    const { modules } = metroBundle('debug', platform);
    console.log(
      `${platform}: the dev entry bundles, ${modules.length} modules`,
    );
  }
});
