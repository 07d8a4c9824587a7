import type { Size } from '../view/layout';
import {
  type Engine,
  type Markup,
  type ReadoutPlace,
  type Supply,
} from './state';

export function setMarkup(engine: Engine, markup: Markup): void {
  'worklet';
  const sameTool = markup.armed?.tool === engine.markup.armed?.tool;
  const editing = typeof engine.touch?.mode === 'object';
  if (!editing && !(sameTool && engine.firstPin)) {
    engine.draft = null;
    engine.firstPin = null;
  }
  engine.markup = markup;
}

export function setSupply(engine: Engine, supply: Supply): void {
  'worklet';
  engine.supply = supply;
  engine.told.bars = 0;
}

export function placeReadout(engine: Engine, place: ReadoutPlace): void {
  'worklet';
  engine.readout = place;
}

export function placeOverview(engine: Engine, size: Size): void {
  'worklet';
  engine.overview = size;
}
