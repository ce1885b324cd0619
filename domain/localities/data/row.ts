export type Row = readonly [
  name: string,
  lat: number,
  lng: number,
  hi: string,
  te: string,
  ...aliases: string[],
];
