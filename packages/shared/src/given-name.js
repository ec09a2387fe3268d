const TITLE =
  /^(dr|dra|doctor|prof|profa|professor|mr|mrs|ms|miss|mx|sir|dame|rev|revd|sr|sra|srta|dona|mme|mlle|herr|frau)\.?$/i;
const INITIALS = /^(\p{L}\.)+$|^[A-Z]$/u;
// As an earlier scheme's file often has it: "de Souza, Ana". What ends "Ana Souza, Jr." is no name.
const SURNAME_FIRST = /^[^,]+,\s*(?!(jr|sr|ii|iii|iv|md|phd|esq)\.?$)(?=\p{L})/iu;

/** "Dr Ana de Souza" is Ana. "Dr Souza" and "J. Smith" show no given name, so they stay whole. */
export function givenName(name) {
  const words = name.replace(SURNAME_FIRST, '').split(/\s+/);
  const first = words.findIndex((word) => !TITLE.test(word));
  const onlySurname =
    first > 0 && (first === words.length - 1 || /^\p{Ll}{1,3}$/u.test(words[first]));
  return first < 0 || onlySurname || INITIALS.test(words[first]) ? name : words[first];
}
