import { club } from '@testing/app';

export const daysFromNow = (days) => new Date(Date.now() + days * 24 * 60 * 60_000).toISOString();

export const addCampaign = (fields) =>
  club.admin.post('/admin/campaigns', {
    title: 'Winter care',
    body: 'A fifth off hand creams.',
    startsAt: daysFromNow(-1),
    endsAt: daysFromNow(7),
    ...fields,
  });
