import { Notice } from '@shared/components';

/** Says plainly when the results are not quite what was typed. */
export function CorrectionNotice({ response }) {
  const { search, items, searchedFor, alsoSearchedFor = [], missingStrength } = response;
  return (
    <>
      {searchedFor ? (
        <Notice
          role="alert"
          icon="spellcheck"
          title={`Showing results for ${[searchedFor, ...alsoSearchedFor].join(' or ')}`}
        >
          {`Nothing matches “${search.text}”. Check that this is what you meant.`}
        </Notice>
      ) : null}
      {missingStrength ? (
        <Notice
          role="alert"
          tone="amber"
          title={`No ${missingStrength}.${items.length > 0 ? ' Other strengths:' : ''}`}
        />
      ) : null}
    </>
  );
}
