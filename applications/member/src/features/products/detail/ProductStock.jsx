import { hasPosition } from '@features/units/distance';
import { askForPosition, usePosition } from '@features/units/usePosition';
import { useUnits } from '@features/units/useUnits';
import { Button, QueryView, Section, SkeletonList, Text } from '@shared/components';
import { formatDecimal } from '@shared/utils/format';
import { useMemo, useState } from 'react';

import { isAvailable } from '../availability';
import { arrangeStock } from './arrange-stock';
import { HomeStock } from './HomeStock';
import { StockCard } from './StockCard';

const PAGE_STEP = 10;

/** A chain may have thousands of units, so they are shown a few at a time. */
function StockCards({ places, position, initialCount, more }) {
  const [count, setCount] = useState(initialCount);
  const hidden = places.length - count;
  return (
    <>
      {places.slice(0, count).map((place) => (
        <StockCard key={place.unit.id} place={place} position={position} />
      ))}
      {hidden > 0 && (
        <Button
          label={`${more} (${formatDecimal(hidden)})`}
          icon="chevron-down"
          variant="text"
          onPress={() => setCount(count + PAGE_STEP)}
        />
      )}
    </>
  );
}

/** The home unit comes first. Unless it has the product, the nearest unit that does comes next. */
export function ProductStock({ product, homeUnit, about }) {
  const { stock } = product;
  const units = useUnits();
  const { position, status } = usePosition();
  const { home, available, unavailable } = useMemo(
    () => arrangeStock({ stock, units: units.data ?? [], homeUnit, position }),
    [stock, units.data, homeUnit, position],
  );
  const lead = isAvailable(home.stock) ? undefined : available[0];
  const others = lead ? available.slice(1) : available;
  const measured = lead && hasPosition(lead.unit) && hasPosition(position ?? homeUnit);

  return (
    <>
      <HomeStock product={product} place={home} position={position} />
      {lead && (
        <Section title={measured ? 'Nearest unit that has it' : 'Another unit has it'}>
          <StockCard place={lead} position={position} />
        </Section>
      )}
      {about}
      {!units.data && <QueryView query={units} skeleton={<SkeletonList rows={1} />} />}
      {others.length + unavailable.length > 0 && (
        <Section title="At other units">
          {others.length === 0 && <Text tone="muted">No other unit is known to have it.</Text>}
          {others.length > 0 && (position || hasPosition(homeUnit)) && (
            <Text variant="small" tone="muted">
              {position ? 'Nearest to you first.' : 'Nearest to your unit first.'}
            </Text>
          )}
          {others.length > 0 && status === 'unasked' && (
            <Button
              label="Use my location for distances"
              icon="crosshairs-gps"
              variant="outlined"
              compact
              className="self-start"
              onPress={askForPosition}
            />
          )}
          <StockCards
            places={others}
            position={position}
            initialCount={3}
            more="More units that have it"
          />
          <StockCards
            places={unavailable}
            position={position}
            initialCount={0}
            more="Show the remaining units"
          />
        </Section>
      )}
    </>
  );
}
