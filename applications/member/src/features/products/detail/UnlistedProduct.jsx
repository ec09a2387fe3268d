import { EmptyState } from '@shared/components';
import { router } from 'expo-router';

import { formatProductText } from '../product-name';
import { ingredientSearch } from './ingredient-search';

const SEARCH = { label: 'Search products', onPress: () => router.dismissTo('/search') };

/** `product` is what was last known of it, if anything. */
export function UnlistedProduct({ product }) {
  return (
    <EmptyState
      icon="package-variant-remove"
      title={`${product ? formatProductText(product.name) : 'This product'} is no longer sold`}
      message="Ask your pharmacist for an alternative."
      action={product?.activeIngredient ? ingredientSearch(product) : SEARCH}
    />
  );
}
