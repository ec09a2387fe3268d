import { campaignChanges } from '@pharmacy-club/shared/schemas/campaign';
import { CampaignMessage } from '../components/CampaignMessage.jsx';
import { Pill } from '../components/Pill.jsx';
import { picture } from '../fields/pictures.jsx';
import { instant, longText, rate, text, wholeNumber } from '../fields/plain-types.jsx';
import { PRODUCTS, severalOf, UNITS } from '../fields/record-picker.jsx';
import { formatCount } from '../services/formats.js';

const STAGES = {
  scheduled: ['amber', 'Scheduled'],
  running: ['green', 'Running'],
  membersFirst: ['blue', 'Members first'],
  units_closed: ['grey', 'Units closed'],
  ended: ['grey', 'Ended'],
};

function stagePill({ stage, membersFirst }) {
  const [tone, label] = STAGES[stage === 'running' && membersFirst ? 'membersFirst' : stage];
  return <Pill tone={tone}>{label}</Pill>;
}

export const campaigns = {
  path: 'campaigns',
  title: 'Campaigns',
  noun: 'campaign',
  about: 'Offers that members see between their start and their end.',
  searchBy: 'title',
  deactivation: { effect: 'It leaves the app and the public feed, and its message is held back.' },
  activeStatus: stagePill,
  Extra: CampaignMessage,
  schema: campaignChanges,
  fields: [
    { name: 'title', label: 'Title', type: text, column: 1 },
    { name: 'body', label: 'Description', type: longText },
    { name: 'startsAt', label: 'Starts', type: instant, width: 4, column: 2 },
    { name: 'endsAt', label: 'Ends', type: instant, width: 4, column: 3 },
    {
      name: 'earlyAccessUntil',
      label: 'Members first until',
      hint: 'Until then, it is left out of the public feed.',
      type: instant,
      optional: true,
      width: 4,
    },
    {
      name: 'unitIds',
      label: 'Units',
      hint: 'Left empty, every unit takes part.',
      type: severalOf(UNITS),
      optional: true,
      toForm: (campaign) => campaign.units ?? [],
    },
    {
      name: 'productIds',
      label: 'Products',
      hint: 'Left empty, a boost applies to every product. Prescriptions and products outside rewards are never shown or boosted.',
      type: severalOf(PRODUCTS),
      optional: true,
      toForm: (campaign) => campaign.products ?? [],
    },
    {
      name: 'pointsMultiplier',
      label: 'Points multiplier',
      hint: '2 gives double points. Campaigns do not stack: the best one counts.',
      type: wholeNumber,
      optional: true,
      width: 6,
    },
    {
      name: 'cashbackPercent',
      label: 'Cashback %',
      hint: "Used where it is above the programme's rate.",
      type: rate,
      optional: true,
      width: 6,
    },
    { name: 'imageUrl', label: 'Picture', type: picture, optional: true },
    {
      label: 'Message',
      column: 4,
      show: ({ sentAt, sentCount }) => (sentAt ? `Sent to ${formatCount(sentCount)}` : 'Not sent'),
    },
  ],
};
