import { useOnline } from '@shared/hooks/useOnline';
import { useEffect } from 'react';
import { create } from 'zustand';

const useLibrary = create(() => ({ BarChart: null }));

/** The chart is a download of its own, which is fetched ahead so that it is there offline. */
export function prefetchChart() {
  import('react-native-gifted-charts').then(
    (library) => useLibrary.setState({ BarChart: library.BarChart }),
    // The months are also given in words, and the next connection tries again.
    () => {},
  );
}

export function BarChart(props) {
  const { BarChart: Chart } = useLibrary();
  const online = useOnline();
  useEffect(prefetchChart, [online]);
  return Chart && <Chart {...props} />;
}
