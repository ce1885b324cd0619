import type { PropertyType } from '../../../domain/listing/details';

/** One type of property in one locality. Rates are rupees a square foot; rent is monthly. */
export interface Market {
  locality: string;
  type: PropertyType;
  saleRate: number;
  rentRate: number;
  counts: { resale: number; launch: number; rent: number };
  landmark: string;
}

type Row = [
  locality: string,
  saleRate: number,
  rentRate: number,
  resales: number,
  launches: number,
  rentals: number,
  landmark: string,
];

const marketsFor = (type: PropertyType, rows: Row[]): Market[] =>
  rows.map(([locality, saleRate, rentRate, resale, launch, rent, landmark]) => ({
    locality,
    type,
    saleRate,
    rentRate,
    counts: { resale, launch, rent },
    landmark,
  }));

export const MARKETS: readonly Market[] = [
  ...marketsFor('apartment', [
    ['Gachibowli', 10_000, 30, 6, 1, 6, 'the stadium'],
    ['Kondapur', 9200, 26, 7, 0, 6, 'the Botanical Garden'],
    ['Manikonda', 7000, 22, 6, 0, 2, 'Marrichettu junction'],
    ['Kukatpally', 7600, 20, 6, 0, 2, 'the metro station'],
    ['Miyapur', 6400, 18, 6, 1, 2, 'the metro station'],
    ['Madhapur', 10_500, 30, 1, 0, 2, 'the metro station'],
    ['Kokapet', 10_500, 28, 1, 2, 1, 'the Outer Ring Road'],
    ['Narsingi', 8200, 22, 1, 1, 1, 'the Outer Ring Road'],
    ['Tellapur', 7400, 20, 0, 2, 0, 'the MMTS station'],
    ['Bachupally', 5500, 15, 2, 1, 0, 'the crossroads'],
    ['Kompally', 5600, 15, 1, 1, 0, 'the Medchal highway'],
    ['Banjara Hills', 12_500, 30, 1, 0, 1, 'KBR Park'],
    ['Begumpet', 7800, 20, 0, 0, 2, 'the railway station'],
    ['Uppal', 5200, 15, 2, 0, 1, 'the cricket stadium'],
  ]),
  ...marketsFor('villa', [
    ['Kokapet', 19_000, 38, 1, 0, 1, 'the Outer Ring Road'],
    ['Tellapur', 15_000, 28, 2, 0, 1, 'the MMTS station'],
    ['Mokila', 9500, 16, 2, 1, 0, 'the Shankarpally road'],
    ['Kompally', 11_000, 18, 2, 0, 1, 'the Medchal highway'],
    ['Tukkuguda', 9000, 15, 0, 1, 0, 'the Outer Ring Road'],
  ]),
  ...marketsFor('house', [
    ['Sainikpuri', 8500, 14, 2, 0, 1, 'the shopping street'],
    ['Beeramguda', 7500, 12, 2, 0, 1, 'the Mumbai highway'],
    ['Vanasthalipuram', 7200, 12, 2, 0, 1, 'the Rythu Bazar'],
    ['Alwal', 7600, 13, 1, 0, 1, 'the railway station'],
  ]),
  ...marketsFor('plot', [
    ['Shadnagar', 1700, 2, 3, 0, 0, 'the Bengaluru highway'],
    ['Shankarpally', 3200, 3, 2, 1, 0, 'the railway station'],
    ['Adibatla', 3600, 3, 2, 0, 0, 'the aerospace park'],
    ['Medchal', 3000, 5, 1, 0, 1, 'the Outer Ring Road'],
  ]),
];
