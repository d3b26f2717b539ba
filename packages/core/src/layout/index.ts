export * from './anchors';
export * from './layoutChart';
export * from './linePositions';
export * from './measureText';
export { getChartMargin } from './metrics';
export type * from './types';
