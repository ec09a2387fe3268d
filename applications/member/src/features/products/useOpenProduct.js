import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { previewProduct } from './queries';

/** Returns a function that opens a product's page. */
export function useOpenProduct() {
  const queryClient = useQueryClient();
  return (product) => {
    Keyboard.dismiss();
    previewProduct(queryClient, product);
    router.push(`/product/${product.id}`);
  };
}
