import { Pill } from '../components/Pill.jsx';

export const switchWords = (resource) => ({
  off: 'Deactivate',
  on: 'Reactivate',
  state: 'Deactivated',
  ...resource.switchOff,
});

export function statusOf(resource, record) {
  if (!record.active) return <Pill tone="grey">{switchWords(resource).state}</Pill>;
  return resource.activeStatus?.(record) ?? <Pill tone="green">Active</Pill>;
}
