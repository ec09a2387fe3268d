import { describeNextReward } from '@features/vouchers/next-reward';
import { useVoucherTypes } from '@features/vouchers/voucher-queries';
import { Text } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useMember } from '@shared/session/member';

export function NextReward({ pointsBalance }) {
  const money = useMoney();
  const { homeUnitId } = useMember();
  const { data: types = [] } = useVoucherTypes();
  const words = describeNextReward(types, { pointsBalance, homeUnitId }, money);
  if (!words) return null;
  return (
    <Text variant="small" tone="white" className="mt-1">
      {words}
    </Text>
  );
}
