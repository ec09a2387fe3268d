import { Pill } from '../components/Pill.jsx';

export const activationLabels = (resource) => ({
  off: 'Deactivate',
  on: 'Reactivate',
  state: 'Deactivated',
  ...resource.deactivation,
});

export function statusOf(resource, record) {
  if (!record.active) return <Pill tone="grey">{activationLabels(resource).state}</Pill>;
  return resource.activeStatus?.(record) ?? <Pill tone="green">Active</Pill>;
}
