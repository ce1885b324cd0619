import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parse } from 'csv-parse/sync';
import { distanceKm, type Point } from '../../domain/geo';
import { LOCALITIES, type Locality } from '../../domain/localities/localities';
import { phoneticKey, wordsOf } from '../../domain/localities/phonetic';
import { resolveLocality, searchLocalities } from '../../domain/localities/search';
import { PLACES_IN_OTHER_CITIES, UNSEEN_PLACES } from './otherCities';

const WRONG_PLACE_KM = 5;

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { details: { type: 'boolean' } },
});
const [listingsFile, referenceFile] = positionals;
if (!listingsFile || !referenceFile) {
  console.error('Usage: npx tsx test/measure/localities.ts LISTINGS.csv REFERENCE.csv [--details]');
  process.exit(2);
}

function readTable<Row>(file: string): Row[] {
  return parse(readFileSync(file), { columns: true, bom: true }) as Row[];
}

function quantile(numbers: number[], share: number): string {
  const sorted = [...numbers].sort((a, b) => a - b);
  return (sorted[Math.floor((sorted.length - 1) * share)] ?? NaN).toFixed(2);
}

function millisecondsToSearch(text: string): number {
  const start = performance.now();
  searchLocalities(text);
  return performance.now() - start;
}

const firstKeystroke = millisecondsToSearch('k');

const referencePoints = new Map<string, Point[]>();
for (const row of readTable<Record<'name' | 'aliases' | 'lat' | 'lng', string>>(referenceFile)) {
  for (const key of [row.name, ...row.aliases.split(/[|;]/)].map(phoneticKey)) {
    const point = { lat: Number(row.lat), lng: Number(row.lng) };
    referencePoints.set(key, [...(referencePoints.get(key) ?? []), point]);
  }
}

// Where the reference has a name twice, the nearer point counts.
const kmFromReference = new Map<Locality, number>();
for (const locality of LOCALITIES) {
  const distances = [locality.name, ...locality.aliases]
    .flatMap(name => referencePoints.get(phoneticKey(name)) ?? [])
    .map(point => distanceKm(locality, point));
  if (distances.length > 0) kmFromReference.set(locality, Math.min(...distances));
}

const texts = readTable<{ locality: string }>(listingsFile).map(row => row.locality);
const share = ({ length }: unknown[]) => `${((100 * length) / texts.length).toFixed(1)}%`;

function reportMatches(title: string, match: (text: string) => Locality | null | undefined) {
  const matched = texts.flatMap(text => match(text) ?? []);
  const distances = matched.map(locality => kmFromReference.get(locality));
  const far = distances.filter(km => km !== undefined && km > WRONG_PLACE_KM);
  const unchecked = distances.filter(km => km === undefined);
  console.log(
    `${title}: ${share(matched)} matched (${share(far)} over ${WRONG_PLACE_KM} km from the ` +
      `reference, ${share(unchecked)} not in it)`,
  );
}

function reportDetails() {
  const letters = (text: string) => wordsOf(text).join('');
  const counts = new Map<string, number>();
  texts.forEach(text => counts.set(text, (counts.get(text) ?? 0) + 1));
  console.log('\nlistings\ttext\tresolved\tfirst suggestion');
  for (const [text, count] of [...counts].sort((a, b) => b[1] - a[1])) {
    const resolved = resolveLocality(text)?.name ?? '';
    if (letters(resolved) === letters(text)) continue;
    console.log([count, text, resolved, searchLocalities(text)[0]?.name].join('\t'));
  }
  console.log('\nFar from the reference');
  for (const [{ name }, km] of kmFromReference) {
    if (km > WRONG_PLACE_KM) console.log(`${name}: ${km.toFixed(1)} km`);
  }
}

console.log(`${LOCALITIES.length} localities, ${texts.length} listings`);
reportMatches('resolveLocality', resolveLocality);
reportMatches('First suggestion', text => searchLocalities(text)[0]);

const errors = [...kmFromReference.values()];
console.log(
  `Distance from the reference, ${errors.length} places: median ${quantile(errors, 0.5)} km, ` +
    `90th percentile ${quantile(errors, 0.9)} km`,
);

for (const [title, places] of [
  ['Places in other cities', PLACES_IN_OTHER_CITIES],
  ['Others, never tuned on', UNSEEN_PLACES],
] as const) {
  const resolved = places.filter(resolveLocality);
  const suggested = places.filter(place => searchLocalities(place).length > 0);
  console.log(
    `${title}: of ${places.length}, resolved [${resolved}], suggested for [${suggested}]`,
  );
}

const keystrokes = [...new Set(texts)].flatMap(text =>
  Array.from(text, (_, at) => millisecondsToSearch(text.slice(0, at + 1))),
);
console.log(
  `${keystrokes.length} keystrokes: median ${quantile(keystrokes, 0.5)} ms, 99th percentile ` +
    `${quantile(keystrokes, 0.99)} ms; the first builds the index in ${firstKeystroke.toFixed()} ms`,
);

if (values.details) reportDetails();
