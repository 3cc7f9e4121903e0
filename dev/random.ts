/** Numbers from 0 up to 1 that are the same for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b1) | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (Math.imul(state, 0x2c9277b5) >>> 0) / 2 ** 32;
  };
}

export const pickFrom = <Item>(items: readonly Item[], random: () => number) =>
  items[Math.floor(random() * items.length)]!;
