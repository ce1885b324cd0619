import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_PHOTOS } from '../../../domain/listing/submission';
import { LOCALITIES } from '../../../domain/localities/localities';
import { BHK_BANDS } from '../../../domain/search/filters';
import { keysOfListing } from '../../../domain/search/searchKeys';
import { SORT_ORDERS } from '../../../domain/search/sortOrders';

const FOLDER = join(__dirname, '../../../domain/queries');

const everyCombination = choices =>
  Object.entries(choices).reduce(
    (all, [name, values]) => all.flatMap(one => values.map(value => ({ ...one, [name]: value }))),
    [{}],
  );

const SEARCHES = everyCombination({
  sort: SORT_ORDERS,
  filters: everyCombination({
    mode: ['sale', 'rent'],
    types: [[], ['villa'], ['apartment', 'villa', 'house']],
    localities: [[], ['Kondapur'], LOCALITIES.slice(0, 10).map(({ name }) => name)],
    bhk: [[], [2], BHK_BANDS],
    minPrice: [null, 1],
    maxPrice: [null, 2],
    launchesOnly: [false, true],
  }),
});

/** For the builders whose arguments change the query's shape. */
const ARGUMENTS = {
  searchQueries: SEARCHES.map(search => [search, null]),
  buildInboxQuery: [[{}], [{ listingId: 'flat' }]],
  buildAuditLogQuery: [
    [null, null],
    ['listingApproved', null],
  ],
  buildFingerprintQuery: [
    ['propertyHashes', ['hash']],
    ['photoHashes', Array(MAX_PHOTOS).fill('hash')],
  ],
  buildMatchingSearchesQuery: [
    [
      {
        price: 1,
        searchKeys: keysOfListing({
          mode: 'sale',
          type: 'villa',
          locality: 'Kokapet',
          bhk: 4,
          isNewLaunch: true,
        }),
      },
    ],
  ],
  partsOfListing: [
    ['media', {}],
    ['papers', {}],
  ],
};

/** Every query that a builder in domain/queries can make. */
export const everyQuery = () =>
  readdirSync(FOLDER)
    .filter(file => file.endsWith('Queries.ts'))
    .flatMap(file => Object.entries(require(join(FOLDER, file))))
    .filter(([, build]) => typeof build === 'function')
    .flatMap(([name, build]) =>
      (ARGUMENTS[name] ?? [[['id'], null]]).flatMap(args => build(...args)),
    );
