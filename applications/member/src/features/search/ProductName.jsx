import { Text } from '@shared/components';
import { View } from 'react-native';

import { splitName } from './product-name';

// A word this long would break in the middle on half of a small phone.
const LONG_WORD = /[^\s/-]{15}/;

// Lets a line break after a slash, which Android and browsers do not do by themselves.
const breakable = (text) => text.replaceAll('/', '/\u200b');

/** The whole name, never cut short: two medicines can differ by their last word alone. */
export function ProductName({ product, large = false }) {
  const { title, strength, form } = splitName(product);
  const titleSize = LONG_WORD.test(title) ? ['small', 'heading'] : ['body', 'title'];
  return (
    <View>
      <Text variant={titleSize[Number(large)]} weight="semibold" tone="ink">
        {breakable(title)}
      </Text>
      {strength ? (
        <Text variant={large ? 'heading' : 'body'} role="none" weight="medium" tone="ink">
          {breakable(strength)}
        </Text>
      ) : null}
      {form ? (
        <Text variant={large ? 'body' : 'small'} tone="muted">
          {breakable(form)}
        </Text>
      ) : null}
    </View>
  );
}
