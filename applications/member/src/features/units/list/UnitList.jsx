import { useCallback, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Button, Freshness, List } from '@shared/components';
import { usePullToRefresh } from '@shared/hooks/usePullToRefresh';
import { ListHead } from './ListHead';
import { useFinder } from './UnitFinder';
import { UnitRow } from './UnitRow';
import { useScreenful, useShortestCard } from './useScreenful';

const CONTENT = { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 12 };
const NO_ROWS = [];
const RUNWAY_ROWS = 50;
const keyOf = ({ unit }) => unit.id;

/** Room for the rows that have yet to join, so that a first flick does not stop short. */
function Runway({ screenful }) {
  const { rows, activity } = useFinder();
  const missing = activity.browsing ? 0 : Math.max(0, rows.length - screenful);
  return <View style={{ height: Math.min(missing, RUNWAY_ROWS) * useShortestCard() }} />;
}

/**
 * The finder's units under `intro`, each drawn by `Card`. The first screenful keeps its cards from
 * key to key, and the rest join only once the member browses. A keystroke then changes a few lines
 * of text, where a virtual list would lay out thousands of rows and make its cards anew.
 */
export function UnitList({ intro, Card, choice }) {
  const { query, rows, location, activity, typing, newOrderWaits } = useFinder();
  const list = useRef(null);
  const toTop = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);
  useEffect(() => {
    if (!activity.browsing) toTop();
  }, [activity.browsing, toTop]);

  const { screenful, measure } = useScreenful(activity.browsing);
  const furtherRows = useMemo(
    () => (activity.browsing ? rows.slice(screenful) : NO_ROWS),
    [activity.browsing, rows, screenful],
  );
  const approximate = location.position?.approximate;
  const rowProps = useMemo(() => ({ approximate, Card, choice }), [approximate, Card, choice]);
  const renderRow = useCallback(({ item }) => <UnitRow row={item} {...rowProps} />, [rowProps]);
  const { refreshing, onRefresh } = usePullToRefresh(query.refetch);

  const { touchHandlers, scrollHandlers } = activity;
  // The same element from key to key, so that only the parts that use the finder are drawn again.
  const body = useMemo(
    () => (
      <View className="flex-1" onLayout={measure} {...touchHandlers}>
        <List
          ref={list}
          data={furtherRows}
          keyExtractor={keyOf}
          renderItem={renderRow}
          contentContainerStyle={CONTENT}
          ListHeaderComponent={<ListHead intro={intro} screenful={screenful} rowProps={rowProps} />}
          ListFooterComponent={<Runway screenful={screenful} />}
          refreshing={refreshing}
          onRefresh={onRefresh}
          {...scrollHandlers}
        />
        {newOrderWaits && (
          <View className="absolute bottom-6 self-center px-4">
            <Button icon="crosshairs-gps" label="Show nearest first" onPress={toTop} />
          </View>
        )}
      </View>
    ),
    [
      measure,
      touchHandlers,
      furtherRows,
      renderRow,
      intro,
      screenful,
      rowProps,
      refreshing,
      onRefresh,
      scrollHandlers,
      newOrderWaits,
      toTop,
    ],
  );
  return (
    <>
      {body}
      {/* Below the list, where it moves no card under a finger, and gives way to the keyboard. */}
      {!typing && <Freshness query={query} className="mx-4 my-2" />}
    </>
  );
}
