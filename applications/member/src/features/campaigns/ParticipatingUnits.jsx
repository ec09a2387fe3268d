import { displayNameOf } from '@features/units/unit-text';
import { openUnitPage } from '@features/units/unit-links';
import { Badge, Button, Row, RowGroup, Section } from '@shared/components';
import { useMember } from '@shared/session/member';
import { formatDecimal, pluralize } from '@shared/utils/format';
import { useState } from 'react';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 50;

/** The member's own unit comes first, since it is the one that they are looking for. */
export function ParticipatingUnits({ campaign: { unitIds, units } }) {
  const { homeUnitId } = useMember();
  const [shown, setShown] = useState(FIRST_SHOWN);

  if (unitIds.length === 0) {
    return (
      <RowGroup>
        <Row icon="storefront-outline" title="At all our units" />
      </RowGroup>
    );
  }
  // The saved list, which is all there is offline, holds the units' ids but not their names.
  if (!units?.length) {
    return (
      <RowGroup>
        <Row
          icon="storefront-outline"
          title={`Only at ${pluralize(unitIds.length, 'participating unit')}`}
          subtitle={`Your home unit ${unitIds.includes(homeUnitId) ? 'takes' : 'does not take'} part.`}
        />
      </RowGroup>
    );
  }

  const isHome = (unit) => unit.id === homeUnitId;
  const ordered = [...units].sort((a, b) => isHome(b) - isHome(a));
  return (
    <Section title="Participating units">
      <RowGroup>
        {ordered.slice(0, shown).map((unit) => (
          <Row
            key={unit.id}
            title={displayNameOf(unit)}
            subtitle={`${unit.address}, ${unit.city}`}
            right={isHome(unit) && <Badge label="Yours" tone="green" className="self-center" />}
            onPress={() => openUnitPage(unit)}
          />
        ))}
      </RowGroup>
      {units.length > shown && (
        <Button
          label={`Show more (${formatDecimal(units.length - shown)})`}
          variant="text"
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Section>
  );
}
