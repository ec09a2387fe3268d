import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { Button, List, StaleDataNotice } from '@shared/components';
import { usePullToRefresh } from '@shared/hooks/usePullToRefresh';
import { formatDistance } from '../unit-text';
import { EmptyUnitList } from './EmptyUnitList';
import { useFinder } from './UnitFinder';
import { UnitListHeader } from './UnitListHeader';

const CONTENT = { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 12 };
// Keyed by position, the cards stay in reading order when a search or a location reorders them.
const keyOf = (_, index) => String(index);

/** Memoised, so that a keystroke leaves the list alone until its deferred results are ready. */
const UnitRows = memo(function UnitRows({ rows, approximate, intro, Card, choice, ...list }) {
  const { homeUnitId, savingId, choose } = choice;
  return (
    <List
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item: { unit, metres } }) => (
        <Card
          unit={unit}
          distance={formatDistance(metres, { approximate })}
          isHome={unit.id === homeUnitId}
          isSaving={unit.id === savingId}
          disabled={savingId !== null}
          choose={choose}
        />
      )}
      contentContainerStyle={CONTENT}
      ListHeaderComponent={<UnitListHeader intro={intro} />}
      ListEmptyComponent={EmptyUnitList}
      {...list}
    />
  );
});

/** The finder's units under `intro`, each drawn by `Card`. */
export function UnitList({ intro, Card, choice }) {
  const { query, rows, location, activity, text, searchFocused, typing, reorderPending } =
    useFinder();
  const pull = usePullToRefresh(query.refetch);
  const list = useRef(null);
  const scrollToTop = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );
  useLayoutEffect(() => {
    if (searchFocused) scrollToTop();
  }, [searchFocused, scrollToTop]);
  useLayoutEffect(() => void scrollToTop(), [text, scrollToTop]);

  return (
    <>
      <View className="flex-1" {...activity.touchHandlers}>
        <UnitRows
          ref={list}
          rows={rows}
          approximate={location.position?.approximate}
          intro={intro}
          Card={Card}
          choice={choice}
          {...pull}
          {...activity.scrollHandlers}
        />
        {reorderPending && (
          <View className="absolute bottom-6 self-center px-4">
            <Button icon="crosshairs-gps" label="Show nearest first" onPress={scrollToTop} />
          </View>
        )}
      </View>
      {/* Below the list, where it moves no card under a finger, and gives way to the keyboard. */}
      {!typing && <StaleDataNotice query={query} className="mx-4 my-2" />}
    </>
  );
}
