import { expect, pointIn, REDUCED_MOTION, test } from './support';

test.use(REDUCED_MOTION);

function violetLine(symbol: string, from: string, to: string, tool = 'trend') {
  const points = [
    { date: from, price: 100 },
    { date: to, price: 110 },
  ];
  return {
    kind: 'drawing',
    id: tool,
    data: { symbol, tool, points, style: { color: 'violet' } },
  };
}

const middleOf = points => points[Math.floor(points.length / 2)];
const shifted = ({ x, y }, across, down) => ({ x: x + across, y: y + down });

test('each tool is drawn, moved and deleted by touch, and the chart stays put', async ({
  phone,
  chart,
  page,
}) => {
  await chart.open('WAVE');
  const range = await chart.label();
  const box = await chart.plot.boundingBox();
  const start = await pointIn(chart.plot, 0.25, 0.5);
  const end = shifted(start, 140, -160);

  for (const [name, ends, grip] of [
    ['Trend line', 2, shifted(start, 70, -80)],
    ['Horizontal line', 1, shifted(start, 100, 0)],
    ['Fibonacci retracement', 2, shifted(start, 70, 0)],
    ['Rectangle', 2, shifted(start, 70, 0)],
    ['Text', 1, shifted(start, 0, -16)],
  ] as const) {
    await test.step(name, async () => {
      await chart.press('Draw', name);
      await (ends === 2
        ? phone.touch.drag(start, end, 2)
        : phone.touch.tap(start));
      if (name === 'Text') {
        await page.getByRole('textbox').fill('Breakout');
        await chart.press('Add');
      }
      await expect(phone.button(`Delete ${name}`)).toBeVisible();
      const [placed] = await chart.saved('drawing');
      expect(placed.points).toHaveLength(ends);

      await phone.touch.drag(grip, shifted(grip, 40, 60), 2);
      await expect
        .poll(async () => {
          const [{ points }] = await chart.saved('drawing');
          return points.every(
            ({ date, price }, i) =>
              date > placed.points[i].date && price < placed.points[i].price,
          );
        })
        .toBe(true);
      expect(await chart.plot.boundingBox()).toEqual(box);

      await chart.press(`Delete ${name}`);
      await expect.poll(() => chart.saved('drawing')).toEqual([]);
    });
  }
  await chart.expectLabel(range);
});

test('recolouring, new text and deleting are undone and redone in order', async ({
  phone,
  chart,
  page,
}) => {
  await chart.open('WAVE');
  const note = {
    symbol: 'WAVE',
    tool: 'text',
    points: [{ date: '2024-04-01', price: 110 }],
    style: { color: 'violet', text: 'Buy' },
  };
  const unknown = violetLine('WAVE', '2024-02-01', '2024-05-01', 'pitchfork');
  await phone.seed([unknown, { kind: 'drawing', id: 'note', data: note }]);
  const expectStyles = (...styles) =>
    expect
      .poll(async () =>
        (await chart.saved('drawing')).map(({ style }) => style),
      )
      .toEqual([unknown.data.style, ...styles]);

  await phone.touch.tap(middleOf(await chart.line('violet')));
  await expect(phone.button('Undo')).toBeDisabled();
  await chart.option('Cyan').tap();
  await phone.button('Edit text').tap();
  await page.getByRole('textbox').fill(' <b>Sell</b> ');
  await chart.press('Apply', 'Draw', 'Delete all drawings');
  await expectStyles();

  await chart.press('Undo');
  await expectStyles({ color: 'cyan', text: '<b>Sell</b>' });
  await chart.press('Undo', 'Undo');
  await expectStyles(note.style);
  await chart.press('Redo');
  await expectStyles({ color: 'cyan', text: 'Buy' });
  await chart.line('cyan');
});

test('a line keeps its dates through daily, weekly and monthly bars', async ({
  phone,
  chart,
}) => {
  await chart.open('WAVE');
  await phone.seed([violetLine('WAVE', '2024-05-01', '2024-05-17')]);
  const stored = await chart.saved('drawing');
  await phone.touch.tap(phone.button('Zoom in'), 8);
  await chart.expectLabel(/ 20 bars/);
  const daily = await chart.line('violet');

  await chart.compress('Weekly');
  const weekly = await chart.line('violet');
  await phone.touch.down(weekly[0]);
  await chart.expectReadout(/^29 Apr 2024/);
  await phone.touch.move(weekly.at(-1), 2);
  await phone.touch.up();
  await chart.expectReadout(/^13 May 2024/);
  await phone.touch.tap(await pointIn(chart.plot, 0.1, 0.1));

  await chart.compress('Monthly');
  await phone.touch.tap(middleOf(await chart.line('violet')));
  await expect(phone.button('Delete Trend line')).toBeVisible();

  await chart.press('Done', 'Daily');
  await expect.poll(() => chart.trace('violet')).toEqual(daily);
  expect(await chart.saved('drawing')).toEqual(stored);
});

test('an end past the last bar gets a trading date, and panning does not bend the line', async ({
  phone,
  chart,
}) => {
  await chart.open('EDGE');
  await phone.seed([violetLine('EDGE', '2024-04-16', '2024-05-03')]);
  await phone.touch.tap(phone.button('Zoom in'), 8);
  await chart.expectLabel(/ 20 bars/);
  const slot = (await chart.plot.boundingBox()).width / 20;
  const blank = await pointIn(chart.plot, 0.8, 0.1);
  const panLeft = points => phone.touch.drag(blank, shifted(blank, -points, 0));

  await panLeft(5.5 * slot);
  const line = await chart.line('violet');
  await phone.touch.tap(middleOf(line));
  await expect(phone.button('Done')).toBeVisible();
  await phone.touch.drag(line.at(-1), shifted(line.at(-1), 5 * slot, 0));
  await chart.press('Done');
  const [{ points }] = await chart.saved('drawing');
  expect(points.map(({ date }) => date)).toEqual(['2024-04-16', '2024-05-10']);

  const before = await chart.line('violet');
  await panLeft(36);
  await chart.expectLabel(/bars, 1[78] Apr 2024 to/);
  const after = await chart.line('violet');
  const heightAt = (traced, x) => traced.find(point => point.x >= x).y;
  for (const x of [10, 120, 240]) {
    expect(
      Math.abs(heightAt(after, x) - heightAt(before, x + 36)),
    ).toBeLessThan(2);
  }
});

test('a horizontal line follows a split, through a cleared cache and restarts', async ({
  phone,
  chart,
  page,
  backend,
}) => {
  await chart.open('SPLIT');
  await phone.seed([
    {
      kind: 'drawing',
      id: 'guide',
      data: {
        symbol: 'SPLIT',
        tool: 'trend',
        style: { color: 'violet' },
        points: [
          { date: '2024-03-18', price: 1200 },
          { date: '2024-04-15', price: 1200 },
        ],
      },
    },
  ]);
  // The guide ends on a bar that closed at 1,200, which the new line snaps to.
  const level = (await chart.line('violet')).at(-1);
  await phone.touch.tap(level);

  await chart.press('Delete Trend line', 'Draw', 'Horizontal line');
  await phone.touch.tap(shifted(level, 0, 3));
  await chart.press('Done');
  const stored = await chart.saved('drawing');
  expect(stored[0].points[0].price).toBe(1200);

  async function expectLineAt120() {
    await chart.open('SPLIT');
    await chart.expectReadout(/Close 114.44/);
    expect(
      Math.abs(middleOf(await chart.line('indigo')).y - level.y),
    ).toBeLessThan(2);
    await phone.button('Draw').tap();
    await expect(page.getByTestId('drawing-row')).toContainText('120.00');
  }

  await backend.controls.split({ symbol: 'SPLIT', ratio: 10 });
  await phone.advanceClock(120_000);
  await expectLineAt120();

  await phone.open('/settings');
  await chart.press(/^Clear cache/, 'Clear');
  await expect(page.getByTestId('toast')).toHaveText('Cache cleared');
  await expectLineAt120();
  expect(await chart.saved('drawing')).toEqual(stored);
});
