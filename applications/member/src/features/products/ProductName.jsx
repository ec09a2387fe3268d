import { Text } from '@shared/components';
import { View } from 'react-native';

import { packSizeBeside, repeatsForm, splitName } from './product-name';

// A word this long would break in the middle on half of a small phone.
const LONG_WORD = /[^\s/-]{15}/;

// Lets a line break after a slash, and with a hyphen in a word that cannot fit whole.
const breakable = (text) =>
  text.replaceAll('/', '/\u200b').replace(/([a-zà-ÿ]{12})(?=[a-zà-ÿ]{6})/gi, '$1\u00ad');

/** The whole name and the pack size, never cut short: two medicines can differ by their last word alone. */
export function ProductName({ product, large = false }) {
  const { title, strength, form } = splitName(product);
  const packSize = packSizeBeside(product);
  const tight = LONG_WORD.test(title);
  const [onCard, onDetail] = tight ? ['small', 'heading'] : ['body', 'title'];
  return (
    <View>
      <Text
        variant={large ? onDetail : onCard}
        weight="semibold"
        tone="ink"
        android_hyphenationFrequency="normal"
        className={tight ? 'tracking-[-0.3px]' : ''}
      >
        {breakable(title)}
      </Text>
      {strength ? (
        <Text variant={large ? 'heading' : 'body'} role="none" weight="medium" tone="ink">
          {breakable(strength)}
        </Text>
      ) : null}
      {form && !repeatsForm(packSize, form) ? (
        <Text variant={large ? 'body' : 'small'} tone="muted">
          {breakable(form)}
        </Text>
      ) : null}
      {packSize ? (
        <Text variant={large ? 'body' : 'small'} weight="medium">
          {packSize}
        </Text>
      ) : null}
    </View>
  );
}
