export { BarChart } from 'react-native-gifted-charts';

// A phone has the chart's code on its disk, and runs it when the chart is first drawn.
export function prefetchChart() {}
