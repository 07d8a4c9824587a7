import type { IndicatorDefinition } from './definition';
import { averages } from './definitions/averages';
import { channels } from './definitions/channels';
import { momentum } from './definitions/momentum';
import { oscillators } from './definitions/oscillators';
import { strength } from './definitions/strength';
import { trend } from './definitions/trend';
import { volatility } from './definitions/volatility';
import { volumes } from './definitions/volume';

export const INDICATOR_GROUPS = [
  { name: 'Moving averages', indicators: averages },
  { name: 'Bands and channels', indicators: channels },
  { name: 'Trend following', indicators: trend },
  { name: 'Oscillators', indicators: oscillators },
  { name: 'Momentum', indicators: momentum },
  { name: 'Trend strength', indicators: strength },
  { name: 'Volatility', indicators: volatility },
  { name: 'Volume', indicators: volumes },
];

export const INDICATORS = INDICATOR_GROUPS.flatMap(group => group.indicators);

/** Undefined for an id that a later release saved. */
export function findIndicator(id: string): IndicatorDefinition | undefined {
  return INDICATORS.find(definition => definition.id === id);
}

function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[^\s%/(),:’'-]+/g) ?? [];
}

/** Indicators with a word that starts with each word typed: by abbreviation, then name, then description. */
export function searchIndicators(query: string): IndicatorDefinition[] {
  const typed = wordsOf(query);
  const matches = (...texts: string[]) => {
    const words = texts.flatMap(wordsOf);
    return typed.every(part => words.some(word => word.startsWith(part)));
  };
  const ranked = [
    ...INDICATORS.filter(
      ({ short }) => wordsOf(short).join('') === typed.join(''),
    ),
    ...INDICATORS.filter(({ id, short, name }) => matches(id, short, name)),
    ...INDICATORS.filter(({ id }) => id.endsWith(typed.join(''))),
    ...INDICATOR_GROUPS.flatMap(group =>
      group.indicators.filter(({ name, summary }) =>
        matches(group.name, name, summary),
      ),
    ),
  ];
  return [...new Set(ranked)];
}
