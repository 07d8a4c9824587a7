import type { Study, Trace } from '../../indicators/study';
import { formatPrice } from '../../utils/format';
import type { Scene } from '../engine/state';
import { readStudy } from '../scales/readout';

export interface Word {
  text: string;
  color: string;
}

/** Ways to write a study, from the longest to the shortest. The last two leave values out. */
export type Wording = 'named' | 'plain' | 'brief' | 'first' | 'title';

export function wordingsOf(
  scene: Scene,
  study: Study,
  bar: number,
): Record<Wording, Word[]> {
  'worklet';
  const { colors, inks } = scene.theme;
  const colorOf = ({ trend, ink }: Trace): string => {
    if (!trend) {
      return inks[ink];
    }
    return trend[bar] >= 0 ? colors.upText : colors.downText;
  };
  const title = { text: study.title, color: colors.text };
  // A lone setting stays, since it is what tells SMA 50 from SMA 200.
  const short = { ...title, text: study.title.replace(/( [\d.]+){2,}$/, '') };
  const note = study.note
    ? [{ text: study.note, color: colors.secondaryText }]
    : [];
  const named = [title, ...note];
  const plain = [title, ...note];
  const brief = [short, ...note];
  readStudy(study, scene.series, bar, scene.symbol).forEach(value => {
    const color = colorOf(value.trace);
    const inThousands = value.figure.includes(',');
    const rounded = inThousands
      ? formatPrice(value.trace.values[bar], 0)
      : value.figure;
    named.push({ text: value.named, color });
    plain.push({ text: value.figure, color });
    brief.push({ text: rounded, color });
  });
  return {
    named,
    plain,
    brief,
    first: brief.slice(0, 2),
    title: [{ ...(brief[1] ?? short), text: short.text }, ...note],
  };
}
