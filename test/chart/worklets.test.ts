import { transformSync } from '@babel/core';
import { readFileSync } from 'node:fs';
import vm from 'node:vm';
import { setUpRigs } from './support';
import { tour } from './support/tour';
import { createUiRuntime } from './support/uiRuntime';

const createRig = setUpRigs();

test("the chart behaves and paints the same on a separate runtime, as on a phone's UI thread", () => {
  const outcome = rig => ({
    messages: JSON.stringify(rig.messages),
    picture: rig.image().encodeToBase64(),
  });
  const separate = tour(createRig(createUiRuntime()));
  expect(separate.engine).not.toBeInstanceOf(Object);
  expect(outcome(separate)).toEqual(outcome(tour(createRig())));
  expect(separate.close().engine.stage).toBeNull();
});

test('that runtime fails when a directive is removed', () => {
  const filename = 'src/chart/view/viewport.ts';
  const source = readFileSync(filename, 'utf8');
  const clampCountFrom = text => {
    const exports = {};
    vm.runInNewContext(transformSync(text, { filename }).code, {
      exports,
      require,
      global,
    });
    return createUiRuntime()(exports.clampCount);
  };
  expect(clampCountFrom(source)(900)).toBe(500);
  expect(() => clampCountFrom(source.replace("'worklet';", ''))(900)).toThrow(
    'clamp is not a worklet',
  );
});
