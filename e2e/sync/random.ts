import { hash } from 'node:crypto';

export interface Random {
  /** Returns a number from 0 up to 1. */
  getFraction(): number;
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: Iterable<Item>): Item | undefined;
  createId(): string;
}

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  let counter = 0;
  const getHex = (): string => hash('md5', `${seed}/${counter++}`);
  const getFraction = (): number => parseInt(getHex().slice(0, 8), 16) / 2 ** 32;
  const getInteger = (min: number, max: number): number =>
    min + Math.floor(getFraction() * (max - min + 1));
  return {
    getFraction,
    getInteger,
    pickItem(items) {
      const array = [...items];
      return array[getInteger(0, array.length - 1)];
    },
    createId: () => getHex().replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
