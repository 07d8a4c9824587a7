import { statSync } from 'node:fs';
import path from 'node:path';
import { checkReleaseSettings } from './checkReleaseSettings';
import {
  inPackages,
  metroBundle,
  PLATFORMS,
  ROOT,
  run,
  runNode,
  runScript,
} from './phoneBuild';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const NEVER_SHIPPED = ['dev', 'test', 'bench', 'scripts', 'server'];

function refuseStrayModules(modules: string[]) {
  const strays = modules.filter(file =>
    NEVER_SHIPPED.includes(file.split(path.sep)[0]),
  );
  if (strays.length > 0) {
    throw new Error(`A release must not hold ${strays.join(', ')}.`);
  }
}

runScript(() => {
  checkReleaseSettings();
  for (const platform of PLATFORMS) {
    const { folder, script, sourceMap, modules } = metroBundle(
      'release',
      platform,
    );
    refuseStrayModules(modules);

    const bytecode = path.join(folder, 'index.hbc');
    const bytecodeMap = `${bytecode}.map`;
    const hermesc = inPackages(
      `hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    );
    run(hermesc, [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecode}`,
      script,
    ]);
    runNode('react-native/scripts/compose-source-maps.js', [
      sourceMap,
      bytecodeMap,
      '-o',
      bytecodeMap,
    ]);

    const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
    console.log(
      `${path.relative(ROOT, bytecode)}: ${megabytes} MB, ${
        modules.length
      } modules, none from dev/ or test/`,
    );
  }
});
