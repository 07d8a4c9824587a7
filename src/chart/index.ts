export { ChartOverview } from './components/ChartOverview';
export { ChartPlot } from './components/ChartPlot';
export { ChartReadout } from './components/ChartReadout';
export { TOOLS } from './drawings/tools';
export { useChart, type Chart } from './useChart';
