import { api } from '@shared/api/client';
import { eraseSharedFile, shareJsonFile } from './share-file';

const FILE_NAME = 'my-club-data.json';

export const shareExport = async () =>
  shareJsonFile(FILE_NAME, JSON.stringify(await api.get('/me/export'), null, 2));

export const eraseExport = async () => eraseSharedFile(FILE_NAME);
