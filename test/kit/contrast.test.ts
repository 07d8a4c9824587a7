import { INKS, THEME_NAMES, themes } from '../../src/theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const levels = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

const BODY_TEXT = [
  'text',
  'secondaryText',
  'accentStrong',
  'upText',
  'downText',
];

/** Each ground, and the text colours that are set on it. */
const TEXT_ON = {
  page: BODY_TEXT,
  surface: [...BODY_TEXT, 'noticeText', ...INKS],
  accentTint: ['text', 'accentStrong'],
  accentStrong: ['onAccent'],
  downText: ['onAccent'],
  appBar: ['onAppBar', 'onAppBarMuted'],
  noticeTint: ['noticeText'],
  text: ['page', 'accentTint'],
};

/** The outlines of fields, switches and handles. */
const CONTROLS_ON = {
  surface: ['outline', 'accent'],
  page: ['outline', 'accent'],
};

test('black on white is 21 to 1', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each(THEME_NAMES)('the %s theme', name => {
  const palette = { ...themes[name].colors, ...themes[name].inks };
  const pairsUnder = (least, uses) =>
    Object.entries(uses).flatMap(([ground, marks]) =>
      marks.flatMap(mark => {
        const ratio = contrast(palette[mark], palette[ground]);
        return ratio < least ? `${mark} on ${ground}: ${ratio.toFixed(2)}` : [];
      }),
    );

  test('keeps its text legible', () => {
    expect(pairsUnder(name === 'highContrast' ? 7 : 4.5, TEXT_ON)).toEqual([]);
  });

  test('keeps its controls visible', () => {
    expect(pairsUnder(3, CONTROLS_ON)).toEqual([]);
  });
});
