import { readdirSync, readFileSync } from 'node:fs';
import { parseSync, traverse } from '@babel/core';
import { transformSync } from 'esbuild';

/** Globals that Hermes or React Native is known to have. Check there before adding one. */
const GLOBALS = `
  undefined NaN Infinity isNaN isFinite parseInt parseFloat globalThis require
  Object Array String Number Boolean Symbol BigInt Math Date RegExp JSON Intl
  Promise Map Set WeakMap WeakSet Proxy Reflect Error TypeError RangeError SyntaxError
  ArrayBuffer DataView Float32Array Float64Array Int8Array Int16Array Int32Array
  Uint8Array Uint16Array Uint32Array encodeURIComponent decodeURIComponent
  setTimeout clearTimeout setInterval clearInterval queueMicrotask performance
  requestAnimationFrame cancelAnimationFrame console
  AbortController fetch Headers Response XMLHttpRequest
`.split(/\s+/);

const MISSING_STATICS =
  /^(Object\.groupBy|Map\.groupBy|Array\.fromAsync|Promise\.(try|withResolvers)|RegExp\.escape|Math\.sumPrecise|Intl\.(?!Collator$|NumberFormat$|DateTimeFormat$).*)$/;
const MISSING_METHODS =
  /^(toSorted|formatToParts|formatRange|throwIfAborted|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference|isWellFormed|toWellFormed)$/;
const INTL_OPTIONS_MISSING_ON_IOS = /^(notation|compactDisplay|signDisplay)$/;
const ITERATOR_HELPERS =
  /^(keys|values|entries)\.(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/;

function missingFromHermes(filename, code = readFileSync(filename, 'utf8')) {
  const found = [];
  const loader = filename.endsWith('x') ? 'tsx' : 'ts';
  const withoutTypes = transformSync(code, { loader, jsx: 'automatic' }).code;
  const ast = parseSync(withoutTypes, { configFile: false });
  traverse(ast, {
    ReferencedIdentifier(path) {
      const { name } = path.node;
      if (!path.scope.hasBinding(name, true) && !GLOBALS.includes(name)) {
        found.push(name);
      }
    },
    'MemberExpression|OptionalMemberExpression'({
      node: { object, property },
    }) {
      const source =
        object.arguments?.length === 0 && object.callee.property?.name;
      if (
        MISSING_STATICS.test(`${object.name}.${property.name}`) ||
        MISSING_METHODS.test(property.name) ||
        ITERATOR_HELPERS.test(`${source}.${property.name}`)
      ) {
        found.push(property.name);
      }
    },
    ObjectProperty({ node: { key } }) {
      if (INTL_OPTIONS_MISSING_ON_IOS.test(key.name)) {
        found.push(key.name);
      }
    },
  });
  return found.map(name => `${filename}: ${name}`);
}

test.each([
  ['structuredClone({})', 'structuredClone'],
  ['new TextDecoder()', 'TextDecoder'],
  ['crypto.randomUUID()', 'crypto'],
  ['document.title', 'document'],
  ['[]?.toSorted()', 'toSorted'],
  ['Object.groupBy([], String)', 'groupBy'],
  ['new Map().values().map(String)', 'map'],
  ['new Intl.RelativeTimeFormat()', 'RelativeTimeFormat'],
  ["new Intl.NumberFormat('en', { notation: 'compact' })", 'notation'],
])('the check catches %s', (code, name) => {
  expect(missingFromHermes('sample.ts', code)).toEqual([`sample.ts: ${name}`]);
});

test("the app's source uses nothing that Hermes lacks", () => {
  const files = readdirSync('src', { recursive: true })
    .filter(file => /(?<!\.d)\.tsx?$/.test(file))
    .map(file => `src/${file}`);

  expect(files).toContain('src/launchApp.tsx');
  expect(
    ['App.tsx', ...files].flatMap(file => missingFromHermes(file)),
  ).toEqual([]);
});
