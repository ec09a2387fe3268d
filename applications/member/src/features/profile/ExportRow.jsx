import { errorMessage } from '@shared/api/errors';
import { Row, Spinner } from '@shared/components';
import { displayToast } from '@shared/utils/toast';
import { useMutation } from '@tanstack/react-query';
import { shareExport } from './export-file';

export function ExportRow() {
  const download = useMutation({
    mutationFn: shareExport,
    onError: (error) => displayToast(errorMessage(error), { tone: 'red' }),
  });
  return (
    <Row
      icon="download-outline"
      title="Download my data"
      subtitle="Your details and purchases, as a file"
      right={download.isPending && <Spinner className="p-0" />}
      disabled={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
