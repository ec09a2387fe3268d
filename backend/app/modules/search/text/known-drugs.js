import { readFileSync } from 'node:fs';

const groups = readFileSync(new URL('./known-drugs.txt', import.meta.url), 'utf8')
  .replace(/#.*/g, '')
  .split(/\s+/)
  .filter(Boolean)
  .map((group) => group.split('='));

/** Drugs that are never corrected into another drug, whether or not the chain sells them. */
export const KNOWN_DRUG_NAMES = new Set(groups.flat().filter((name) => !name.includes('_')));

/** Lists of the names that one substance goes by. */
export const SUBSTANCE_NAMES = groups
  .filter((names) => names.length > 1)
  .map((names) => names.map((name) => name.replaceAll('_', ' ')));

const OTHER_NAMES = new Map();
for (const names of groups.map((all) => all.filter((name) => KNOWN_DRUG_NAMES.has(name)))) {
  for (const name of names)
    OTHER_NAMES.set(name, [...new Set([...(OTHER_NAMES.get(name) ?? []), ...names])].sort());
}

/** The single words that name the same substance as `word`, itself included, always in one order. */
export const namesOfSubstance = (word) => OTHER_NAMES.get(word) ?? [word];
