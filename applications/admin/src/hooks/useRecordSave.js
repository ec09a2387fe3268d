import { callApi } from '../services/api.js';
import { useApiMutation } from './useApiMutation.js';

/** A `FieldForm`'s `onSubmit` for the record at `path`. A stale save's error has the `latest` record. */
export function useRecordSave(
  path,
  successMessage = 'Saved',
  { method = 'PATCH', readFrom = path } = {},
) {
  const { mutateAsync } = useApiMutation(async (body) => {
    try {
      return await callApi(method, path, body);
    } catch (error) {
      if (error.code === 'stale_record') error.latest = await callApi('GET', readFrom);
      throw error;
    }
  }, successMessage);
  return (values, changes, expected) => mutateAsync({ ...changes, expected });
}
