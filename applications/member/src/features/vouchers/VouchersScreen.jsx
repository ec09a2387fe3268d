import { BelowZeroNotice } from '@features/wallet/BelowZeroNotice';
import { ClubPanel } from '@features/wallet/ClubPanel';
import { LabelledFigure } from '@features/wallet/Figure';
import { refreshWalletAndDetails, useWallet } from '@features/wallet/wallet-query';
import { Button, QueryView, Screen } from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { useRefetchOnFocus } from '@shared/hooks/useRefetchOnFocus';
import { formatDecimal } from '@shared/utils/format';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';
import { VoucherLimitNotice } from './VoucherLimitNotice';
import { MyVouchers } from './MyVouchers';
import { RevokedVouchersNotice } from './RevokedVouchersNotice';
import { useVoucherTypes } from './voucher-queries';
import { VoucherTypes } from './VoucherTypes';

function Balances({ wallet }) {
  const money = useMoney();
  return (
    <ClubPanel className="gap-3 rounded-3xl p-5">
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <LabelledFigure label="Cashback" testID="cashback-to-spend">
          {money(wallet.cashbackBalance)}
        </LabelledFigure>
        <LabelledFigure label="Points" testID="points-to-spend">
          {formatDecimal(wallet.pointsBalance)}
        </LabelledFigure>
      </View>
      <Button
        label="Use cashback"
        variant="light"
        compact
        onPress={() => router.push('/use-cashback')}
      />
    </ClubPanel>
  );
}

export function VouchersScreen() {
  const queryClient = useQueryClient();
  const query = useWallet();
  const types = useVoucherTypes();
  useRefetchOnFocus(types.refetch);
  return (
    <Screen
      tab
      title="Vouchers"
      onRefresh={() => Promise.all([refreshWalletAndDetails(queryClient), types.refetch()])}
    >
      <QueryView query={query}>
        {(wallet) => (
          <>
            <Balances wallet={wallet} />
            <BelowZeroNotice wallet={wallet} />
            <RevokedVouchersNotice wallet={wallet} />
            <MyVouchers />
            <VoucherLimitNotice wallet={wallet} />
            <VoucherTypes query={types} wallet={wallet} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
