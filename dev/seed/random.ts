import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Returns a number from 0 up to, but not including, 1. */
  nextFloat(): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const nextFloat = (): number => uniformFloat64(generator);
  return {
    nextFloat,
    nextBoolean: (probability) => nextFloat() < probability,
    pickItem(items) {
      const item = items[Math.floor(nextFloat() * items.length)];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
  };
}
