import { englishResources } from './englishResources';
import { spanishResources } from './spanishResources';

/** Returns one `key.path:variable` string for each interpolated variable in `resources`. */
function listVariables(resources: object, parentPath = ''): string[] {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? Array.from(value.matchAll(/{{\s*(\w+)/g), (match) => `${parentPath}${key}:${match[1]}`)
      : listVariables(value, `${parentPath}${key}.`),
  );
}

it('interpolates the same variables in English and Spanish', () => {
  expect(new Set(listVariables(spanishResources))).toEqual(new Set(listVariables(englishResources)));
});
