import { memo, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import {
  Button,
  Chip,
  EmptyState,
  ErrorState,
  Freshness,
  List,
  SkeletonList,
  Text,
} from '@shared/components';
import { usePullToRefresh } from '@shared/hooks/usePullToRefresh';
import { counted } from '@shared/utils/format';
import { LocationNotice } from '../location/LocationNotice';
import { formatDistance } from '../unit-text';

const CONTENT = { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 12 };
const keyOf = ({ unit }) => unit.id;
const SteadyChip = memo(Chip);

function Filters({ finder }) {
  const count = finder.rows.length;
  const order = finder.location.position ? 'nearest first' : 'A to Z';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <SteadyChip
        label="Open now"
        icon="clock-outline"
        selected={finder.onlyOpen}
        onPress={finder.toggleOnlyOpen}
      />
      <Text variant="small" tone="muted" aria-live="polite">
        {`${counted(count, 'unit')}${count > 1 ? `, ${order}` : ''}`}
      </Text>
    </View>
  );
}

function NothingToList({ finder: { query, text, onlyOpen, clearFilters } }) {
  if (query.isPending) return <SkeletonList />;
  if (!query.data) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="No units yet"
        message="The club has not listed its pharmacies. Please try again later."
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return (
    <EmptyState
      icon="store-search-outline"
      title={onlyOpen && !text.trim() ? 'No unit is listed as open now' : 'No units found'}
      message={
        onlyOpen
          ? 'Units that are closed, or list no hours, are left out.'
          : 'Check the spelling, or try a city nearby.'
      }
      action={{ label: 'Show all units', onPress: clearFilters }}
    />
  );
}

/** A finder's units under `intro`. Each is drawn by `Card`, which also gets `cardProps`. */
export function UnitList({ finder, intro, Card, cardProps }) {
  const { query, rows, location, activity, text, onlyOpen } = finder;
  const list = useRef(null);
  const toTop = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);
  useEffect(() => void toTop(), [toTop, text, onlyOpen]);

  const approximate = location.position?.approximate;
  const renderItem = useCallback(
    ({ item: { unit, metres } }) => (
      <Card
        unit={unit}
        distance={metres === null ? null : formatDistance(metres, { approximate })}
        {...cardProps}
      />
    ),
    [approximate, cardProps],
  );

  const hasUnits = query.data?.length > 0;
  // While typing, the keyboard leaves room for little but the results.
  const searching = text.trim() !== '';
  return (
    <View className="flex-1" {...activity.touchHandlers}>
      <List
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        // At the top, where each keystroke redraws the list, only the cards in sight are drawn.
        drawDistance={activity.scrolledDown ? 250 : 0}
        contentContainerStyle={CONTENT}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {!searching && intro}
            {hasUnits && !searching && <LocationNotice location={location} />}
            {hasUnits && <Freshness query={query} />}
            {hasUnits && <Filters finder={finder} />}
          </View>
        }
        ListEmptyComponent={<NothingToList finder={finder} />}
        {...activity.scrollHandlers}
        {...usePullToRefresh(query.refetch)}
      />
      {finder.newOrderWaits && (
        <View className="absolute bottom-6 self-center">
          <Button icon="crosshairs-gps" label="Show nearest first" onPress={toTop} />
        </View>
      )}
    </View>
  );
}
