import { EmptyState } from '@shared/components';
import { useMember } from '@shared/session/member';

import { describeNoResults } from './result-text';

export function NoResults({ response, onClear }) {
  const unitName = useMember()?.homeUnit?.displayName ?? 'your unit';
  if (response.advice === 'doctor') {
    return (
      <EmptyState
        role="alert"
        tone="red"
        icon="hospital-box-outline"
        title="Get medical help now"
        message="This needs a doctor, not something off the shelf. If it is sudden or severe, or someone has taken too much of a medicine, call your emergency number."
      />
    );
  }
  return (
    <EmptyState
      role="status"
      icon="magnify-close"
      title="No products found"
      message={describeNoResults(response, unitName)}
      action={{ label: 'Clear filters', variant: 'outlined', onPress: onClear }}
    />
  );
}
