import { readFileSync } from 'node:fs';

const groups = readFileSync(new URL('./known-drugs.txt', import.meta.url), 'utf8')
  .replace(/#.*/g, '')
  .split(/\s+/)
  .filter(Boolean)
  .map((group) => group.split('='));

/** Drugs that are never corrected into another drug, whether or not the chain sells them. */
export const KNOWN_DRUG_NAMES = new Set(groups.flat());

/** The same drug as other countries spell it. */
export const OTHER_SPELLINGS = new Map(
  groups
    .filter((names) => names.length > 1)
    .flatMap((names) => names.map((name) => [name, names.filter((other) => other !== name)])),
);
