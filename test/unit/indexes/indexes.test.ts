import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../../dev/stack/paths';
import { fieldOverrides, indexes } from '../../../firestore.indexes.json';
import { everyQuery } from './everyQuery';
import { indexNeeds } from './indexNeeds';

const queries = everyQuery();
const needs = queries.map(indexNeeds);
const asSet = list => new Set(list.map(item => JSON.stringify(item)));

test('the composite indexes are exactly those that the queries need', () => {
  const needed = needs.filter(need => need.isComposite).map(need => need.index);
  expect(asSet(indexes)).toEqual(asSet(needed));
  expect(indexes.length).toBeLessThanOrEqual(200);
});

test('every other query has its single-field indexes', () => {
  const lacking = needs
    .filter(need => !need.isComposite)
    .flatMap(({ index: { fields, ...scope } }) => fields.map(field => ({ ...scope, ...field })))
    .filter(({ collectionGroup, fieldPath, queryScope, order, arrayConfig }) => {
      const override = fieldOverrides.find(
        each => each.collectionGroup === collectionGroup && each.fieldPath === fieldPath,
      );
      // The automatic ones cover a collection, never a collection group.
      if (!override) return queryScope !== 'COLLECTION';
      return !override.indexes.some(
        each =>
          each.queryScope === queryScope &&
          each.order === order &&
          each.arrayConfig === arrayConfig,
      );
    });
  expect(lacking).toEqual([]);
});

test('no query passes 30 disjunctions or 100 terms', () => {
  for (const { where = [], orderBy = [] } of queries) {
    const disjunctions = where.reduce(
      (product, [, , value]) => product * (Array.isArray(value) ? value.length : 1),
      1,
    );
    expect(disjunctions).toBeLessThanOrEqual(30);
    expect(disjunctions * where.length + orderBy.length).toBeLessThanOrEqual(100);
  }
});

test('outside domain/queries, a query has equalities only', () => {
  const needsAnIndex = /\b(orderBy|collectionGroup)\(|\bwhere\([^,]+,\s*(?!\s|'==')/;
  const builders = ['src', 'functions/src']
    .flatMap(folder =>
      readdirSync(join(ROOT, folder), { recursive: true }).map(file => join(folder, file)),
    )
    .filter(
      file => /\.tsx?$/.test(file) && needsAnIndex.test(readFileSync(join(ROOT, file), 'utf8')),
    );
  expect(builders).toEqual(['src/services/documents.ts', 'functions/src/helpers/buildQuery.ts']);
});
