import { describeCashbackOffer, describeCashbackUse, describeEarning } from './programme-text';

const money = (amount) => `$${amount}`;
const sentences = (programme) => [
  describeCashbackOffer(programme),
  describeEarning(programme, money),
  describeCashbackUse(programme),
];

test("the sentences follow the programme's rates, switches and categories", () => {
  const programme = {
    cashbackPercent: 2.5,
    pointsPerUnit: 0,
    prescriptionsEarn: false,
    cashbackPaysPrescriptions: false,
    excludedCategories: ['Infant formula'],
  };
  expect(sentences(programme)).toEqual([
    '2.5% cashback on eligible products',
    'You earn 2.5% cashback, on what you pay after vouchers. Nothing is earned on prescriptions, Infant formula or anything marked as outside rewards.',
    'Cashback does not pay for prescriptions, Infant formula or anything marked as outside rewards.',
  ]);
});

test('a programme that has never loaded promises nothing', () => {
  expect(sentences({})).toEqual(['Benefits when you shop', '', '']);
});
