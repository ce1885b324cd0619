import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import ts from 'typescript';

const ROUTES_PATH = join(__dirname, '../../src/navigation/routes.ts');

/** The property names of the type alias `typeName` in routes.ts. */
function readRouteNames(typeName) {
  const source = ts.createSourceFile(
    ROUTES_PATH,
    readFileSync(ROUTES_PATH, 'utf8'),
    ts.ScriptTarget.Latest,
  );
  const alias = source.statements
    .filter(ts.isTypeAliasDeclaration)
    .find(({ name }) => name.text === typeName);
  return alias.type.members.map(({ name }) => name.text);
}

function readInspectedRouteNames() {
  return readdirSync(__dirname)
    .filter(fileName => fileName.endsWith('.spec.ts'))
    .map(fileName => readFileSync(join(__dirname, fileName), 'utf8'))
    .flatMap(source => [...source.matchAll(/^\s*await \w+\.inspectRoute\('(\w+)'\)/gm)])
    .map(([, routeName]) => routeName);
}

test('every route has an inspectRoute call, which runs axe and the 44-point check', () => {
  const routeNames = [...readRouteNames('Routes'), ...readRouteNames('TabRoutes')];
  expect(new Set(readInspectedRouteNames())).toEqual(new Set(routeNames));
});
