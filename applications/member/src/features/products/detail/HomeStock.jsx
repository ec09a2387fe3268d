import { Card, Section } from '@shared/components';
import { View } from 'react-native';

import { WatchButton } from '../watches/WatchButton';
import { Alternatives } from './Alternatives';
import { StockBanner } from './StockBanner';
import { StockCard } from './StockCard';

/** The product at the home unit. If it is out, what can be done there takes the address's place. */
export function HomeStock({ product, place, position }) {
  const { unit, stock } = place;
  if (stock.level !== 'out') {
    return (
      <Section title="At your unit">
        <StockCard place={place} position={position} isHome />
      </Section>
    );
  }
  return (
    <>
      <Card padded={false}>
        <StockBanner stock={stock} unit={unit} />
        <View className="p-3">
          <WatchButton product={product} unit={unit} />
        </View>
      </Card>
      <Alternatives products={product.alternatives} unit={unit} />
    </>
  );
}
