import { View } from 'react-native';
import { Badge, Button, Card } from '@shared/components';
import { OpeningBadge } from '../OpeningBadge';
import { useShownUnit } from '../ShownUnit';
import { openInMaps, openUnitPage } from '../unit-links';
import { UnitButton } from '../UnitButton';
import { UnitSummary } from '../UnitSummary';

function Action({ label, onPress, ...props }) {
  const { unit } = useShownUnit();
  return (
    <Button
      compact
      variant="text"
      label={label}
      aria-label={`${label}: ${unit.name}`}
      onPress={() => onPress(unit)}
      {...props}
    />
  );
}

/** The card opens its unit's page, and has the two commonest actions at its foot. */
export function BrowseCard({ isHome, isSaving, disabled, choose }) {
  return (
    <Card padded={false} className="mb-3">
      <UnitButton testID="unit-card" onPress={openUnitPage} className="gap-3 p-4 active:opacity-70">
        <UnitSummary isHome={isHome} />
        <View className="flex-row flex-wrap gap-2">
          <OpeningBadge />
          {isHome && <Badge large tone="blue" label="Your unit" />}
        </View>
      </UnitButton>
      <View className="flex-row flex-wrap justify-between border-t border-line px-2 py-1">
        <Action label="Open in maps" onPress={openInMaps} />
        {!isHome && (
          <Action label="Set as home" loading={isSaving} disabled={disabled} onPress={choose} />
        )}
      </View>
    </Card>
  );
}
