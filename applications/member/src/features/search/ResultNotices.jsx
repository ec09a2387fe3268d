import { displayNameOf } from '@features/units/unit-text';
import { callUnit, phoneUrl } from '@features/units/unit-links';
import { Notice } from '@shared/components';
import { useMember } from '@shared/session/member';

import { DidYouMean } from './DidYouMean';
import { describeRelated } from './result-text';

/** A button's props, if the unit has a number. */
const callPharmacist = (unit) =>
  unit && phoneUrl(unit)
    ? { label: `Call ${displayNameOf(unit)}`, icon: 'phone-outline', onPress: () => callUnit(unit) }
    : undefined;

/** Says plainly, above the results, in what way they are not what was typed. */
export function ResultNotices({ response, onSearch }) {
  const { search, items, searchedFor, missingStrength, didYouMean, advice } = response;
  const unit = useMember()?.homeUnit;
  const isComplaint = advice === 'pharmacist';
  const related = items[0]?.match === 'related' && describeRelated(response);
  // A complaint's own notice is enough, unless words were left out too.
  const saysRelated = related && (!isComplaint || response.leftOut?.length > 0);
  return (
    <>
      {didYouMean?.length > 0 && <DidYouMean queries={didYouMean} onSearch={onSearch} />}
      {searchedFor ? (
        <Notice role="alert" icon="spellcheck" title={`Showing results for ${searchedFor}`}>
          {`Nothing matches “${search.text}” as typed. Check that this is what you meant.`}
        </Notice>
      ) : null}
      {isComplaint && (
        <Notice
          role="alert"
          icon="account-question-outline"
          title="Ask the pharmacist"
          action={callPharmacist(unit)}
        >
          They can tell you what suits you and your other medicines, and when to see a doctor.
        </Notice>
      )}
      {saysRelated && (
        <Notice role="alert" tone="amber" title={related.title}>
          {related.message}
        </Notice>
      )}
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
