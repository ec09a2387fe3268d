export { UnitsPlot as UnitsMap } from './UnitsPlot';
