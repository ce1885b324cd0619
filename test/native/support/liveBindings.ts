import { loadPartialConfig, parseSync, traverse } from '@babel/core';
import { readText, resolvePath, ROOT } from './project';

const isExported = binding =>
  binding.referencePaths.some(
    path => path.isExportDeclaration() || path.parentPath.isExportSpecifier(),
  );

const isReassignedInFunction = binding =>
  binding.constantViolations.some(path => path.getFunctionParent());

/** Metro's module transform copies each export once, so importers miss a later assignment. */
export function hasBrokenLiveBinding(sourcePath) {
  const code = readText(sourcePath);
  // Parsing is slow, and most files declare no variable that can be reassigned.
  if (!/\bexport\b/.test(code) || !/\b(let|var)\b/.test(code)) return false;

  const options = { cwd: ROOT, filename: resolvePath(sourcePath), caller: { name: 'metro' } };
  const [preset] = loadPartialConfig(options).options.presets;
  if (!preset.options.disableImportExportTransform) return false;

  let bindings = [];
  traverse(parseSync(code, options), {
    Program(program) {
      bindings = Object.values(program.scope.bindings);
      program.stop();
    },
  });
  return bindings.some(binding => isExported(binding) && isReassignedInFunction(binding));
}
