import { paperTheme } from '@shared/theme/paper';
import { memo } from 'react';
import { PaperProvider } from 'react-native-paper';
import { GuardedStack } from './GuardedStack';

// In a file of its own, so that Paper is not loaded before the first frame.
export const Navigators = memo(function PaperAndStack() {
  return (
    <PaperProvider theme={paperTheme}>
      <GuardedStack />
    </PaperProvider>
  );
});
