import { callApi } from '../services/api.js';
import { useApiMutation } from './useApiMutation.js';

/** A `FieldForm`'s `onSubmit` for the record at `path`. A stale save's error has the `latest` record. */
export function useRecordSave(path, successMessage = 'Saved') {
  const { mutateAsync } = useApiMutation(async (body) => {
    try {
      return await callApi('PATCH', path, body);
    } catch (error) {
      if (error.code === 'stale_record') error.latest = await callApi('GET', path);
      throw error;
    }
  }, successMessage);
  return (values, changes, expected) => mutateAsync({ ...changes, expected });
}
