import once from 'lodash/once';
import type { Ink } from '../theme';
import type { PriceColumns } from '../types';
import type { Column } from './kernels/columns';
import { paramsSchema, type ParamRule, type Params } from './params';
import type { Fill, Study, Trace } from './study';

export type Outputs<Name extends string = string> = Record<Name, Column>;

/** How one output is drawn. Left empty, it is an unnamed line in the indicator's chosen ink. */
export interface Plot<Output extends string = string> {
  label?: string;
  shape?: Trace['shape'];
  ink?: Ink;
  /** Colours each bar as rising or falling, by this column's sign. */
  trend?(outputs: Outputs<Output>, bars: PriceColumns): Column;
}

interface Declaration<Param extends string, Output extends string> {
  id: string;
  name: string;
  /** Its name in the legend. */
  short: string;
  /** One line in the picker on what it shows. */
  summary: string;
  pane: Study['pane'];
  /** Left out, an overlay reads as a price and anything else as a plain number. */
  unit?: Study['unit'];
  needsVolume?: boolean;
  params: Record<Param, ParamRule>;
  compute(bars: PriceColumns, params: Params<NoInfer<Param>>): Outputs<Output>;
  /** How many earlier bars a value needs before older ones no longer visibly move it. */
  warmUp(params: Params<NoInfer<Param>>): number;
  /** In the legend's order. An output that is left out is not drawn. */
  plots: { [Name in NoInfer<Output>]?: Plot<NoInfer<Output>> };
  fill?: { between: readonly NoInfer<Output>[]; ink?: Fill['ink'] };
  guides?: number[];
  bounds?: [number, number];
}

export interface IndicatorDefinition extends Declaration<string, string> {
  /** Built on first use, to keep sixty schemas out of the app's start. */
  schema(): ReturnType<typeof paramsSchema>;
}

export function defineIndicator<Param extends string, Output extends string>(
  declaration: Declaration<Param, Output>,
): IndicatorDefinition {
  return {
    ...declaration,
    schema: once(() => paramsSchema(declaration.params)),
  };
}
