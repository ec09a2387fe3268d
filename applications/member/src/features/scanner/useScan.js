import { previewProduct } from '@features/products/queries';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { findScanned } from './find-scanned';
import { barcodesOf } from './gtin';

/**
 * Looks up what the camera reads, and opens the product. `outcome` is `waiting`, `searching`,
 * `unreadable`, `unknown` or `failed`.
 */
export function useScan() {
  const queryClient = useQueryClient();
  const lookup = useMutation({ mutationFn: findScanned });
  const [unreadable, setUnreadable] = useState(false);
  // Refs, since the camera reports a code many times before the next render.
  const lastGtin = useRef(null);
  const withoutGtin = useRef(new Set());
  const busy = useRef(false);

  function open({ barcode, products }) {
    if (products.length > 1) return router.dismissTo(`/search?q=${barcode}`);
    previewProduct(queryClient, products[0]);
    return router.replace(`/product/${products[0].id}`);
  }

  function search(barcodes) {
    busy.current = true;
    setUnreadable(false);
    // Callbacks given here do not run once the member has left the screen.
    lookup.mutate(barcodes, {
      onSettled: (found) => (found ? open(found) : (busy.current = false)),
    });
  }

  function onScan(code) {
    if (busy.current || withoutGtin.current.has(code.data)) return;
    const barcodes = barcodesOf(code);
    if (barcodes.length === 0) {
      withoutGtin.current.add(code.data);
      setUnreadable(true);
    } else if (Number(barcodes[0]) !== lastGtin.current) {
      lastGtin.current = Number(barcodes[0]);
      search(barcodes);
    }
  }

  const outcomes = {
    idle: 'waiting',
    pending: 'searching',
    error: 'failed',
    success: lookup.data ? 'searching' : 'unknown',
  };
  return {
    outcome: unreadable ? 'unreadable' : outcomes[lookup.status],
    barcode: lookup.variables?.at(-1),
    error: lookup.error,
    onScan,
    retry: () => search(lookup.variables),
  };
}
