export { buildStudy, studyTitle, takesInk } from './buildStudy';
export {
  findIndicator,
  INDICATOR_GROUPS,
  INDICATORS,
  searchIndicators,
} from './catalogue';
export { computeIndicator, hasVolume } from './compute';
export type { IndicatorDefinition } from './definition';
export type { Params } from './params';
export type { Study } from './study';
