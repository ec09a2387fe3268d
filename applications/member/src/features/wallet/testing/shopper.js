import { club } from '@testing/app';
import { screen, waitFor } from '@testing-library/react-native';

/** A member and their home unit's till, after one sale of `spent` if that is given. */
export async function aShopper({ spent } = {}) {
  const unit = await club.addUnit();
  const member = await club.addMember({ unit });
  const till = await club.addTill(unit);
  if (spent) await till.sell(member, spent);
  return { member, till };
}

export const expectFigure = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));
