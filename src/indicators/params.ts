import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import type { Compression } from '../contract/calendar';

const MAX_PERIOD = 500;

export type Params<Name extends string = string> = Record<Name, number>;

/** All that the form, the legend and the computation know of one parameter. */
export interface ParamRule {
  label: string;
  initial: number;
  min: number;
  max: number;
  whole?: boolean;
  /** Another parameter, which this one must exceed. */
  above?: string;
  /** Another parameter, which this one must reach. */
  atLeast?: string;
  /** Left out of the indicator's title. */
  minor?: boolean;
  /** Values that replace the chosen one on bars of these lengths. */
  fixedOn?: Partial<Record<Compression, number>>;
}

type ParamRules = Record<string, ParamRule>;

export function barCount(
  label: string,
  initial: number,
  rest?: Partial<ParamRule>,
): ParamRule {
  return { label, initial, min: 1, max: MAX_PERIOD, whole: true, ...rest };
}

export function periodOf(initial: number, min = 1): ParamRule {
  return barCount('Period', initial, { min });
}

export function multiplierOf(initial: number): ParamRule {
  return { label: 'Multiplier', initial, min: 0.1, max: 20 };
}

export function fastAndSlow(
  fast: number,
  slow: number,
): Record<'fast' | 'slow', ParamRule> {
  return {
    fast: barCount('Fast period', fast),
    slow: barCount('Slow period', slow, { above: 'fast' }),
  };
}

export function signalOf(initial: number): ParamRule {
  return barCount('Signal period', initial);
}

function valueSchema({ initial, min, max, whole }: ParamRule) {
  const kind = whole ? 'a whole number' : 'a number';
  const message = `Enter ${kind} from ${min} to ${max}`;
  return (whole ? z.int(message) : z.number(message))
    .min(min, { error: message, abort: true })
    .max(max, { error: message, abort: true })
    .default(initial);
}

/** Fills in missing parameters, drops unknown ones, and reports a fault at its own name. */
export function paramsSchema(
  rules: ParamRules,
): z.ZodType<Params, Partial<Params>> {
  return z.object(mapValues(rules, valueSchema)).superRefine((params, ctx) => {
    for (const [name, { above, atLeast }] of Object.entries(rules)) {
      const refuse = (need: string, other: string) =>
        ctx.addIssue({
          code: 'custom',
          path: [name],
          message: `Enter ${need} the ${rules[other].label.toLowerCase()}`,
        });
      if (above && params[name] <= params[above]) {
        refuse('more than', above);
      }
      if (atLeast && params[name] < params[atLeast]) {
        refuse('at least', atLeast);
      }
    }
  });
}
