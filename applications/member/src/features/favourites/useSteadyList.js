import { useState } from 'react';

const NONE = [];

function merge(cards, products) {
  const current = new Map(products.map((product) => [product.id, product]));
  const shown = new Set(cards.map(({ id }) => id));
  return [
    ...products.filter(({ id }) => !shown.has(id)),
    ...cards.map((card) => current.get(card.id) ?? { ...card, removed: true }),
  ];
}

/**
 * Keeps a product that has left `products` in its place, marked `removed`, so that no other card
 * slides under the finger. `lastRemoved` is the latest of them, and `tidy` drops them.
 */
export function useSteadyList(products = NONE) {
  const [list, setList] = useState({ products, cards: products, lastRemoved: undefined });
  if (list.products !== products) {
    const gone = list.products.find(({ id }) => !products.some((product) => product.id === id));
    setList({
      products,
      cards: merge(list.cards, products),
      lastRemoved: gone ?? list.lastRemoved,
    });
  }
  const tidy = () => setList({ products, cards: products, lastRemoved: undefined });
  return { cards: list.cards, lastRemoved: list.lastRemoved, tidy };
}
