/** Moves one #rrggbb colour towards another, by a share from 0 to 1. */
export function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map(at => {
    const read = (colour: string): number => parseInt(colour.slice(at, at + 2), 16);
    return Math.round(read(from) + (read(to) - read(from)) * share);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}
