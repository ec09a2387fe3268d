import { push } from '@features/push/push';
import { errorMessage } from '@shared/api/errors';
import { Row, Toggle } from '@shared/components';
import { displayToast } from '@shared/utils/toast';
import { useMutation } from '@tanstack/react-query';

export function CampaignMessagesRow({ optedIn }) {
  const change = useMutation({
    mutationFn: (wanted) => push.setOptIn(wanted),
    onError: (error) => displayToast(errorMessage(error), { tone: 'red' }),
  });
  return (
    <Row
      icon="message-badge-outline"
      title="Campaign messages"
      subtitle="Shown when you open the app"
      right={
        <Toggle
          label="Campaign messages"
          value={change.isPending ? change.variables : optedIn}
          disabled={change.isPending}
          onValueChange={change.mutate}
        />
      }
    />
  );
}
