import { View } from 'react-native';
import { errorMessage } from '../api/errors';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon, tone, title, message, action, ...props }) {
  useAnnouncement(props.role && title);
  return (
    <View className="items-center gap-2 px-6 py-10" {...props}>
      <IconDisc name={icon} tone={tone} size={80} />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}

const ERROR_STATES = {
  offline: {
    icon: 'wifi-off',
    title: "You're offline",
    message: 'Check your connection, then try again.',
  },
  timeout: { icon: 'timer-sand', title: 'No answer yet' },
};

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      role="alert"
      tone="amber"
      icon="alert-outline"
      title="This could not be loaded"
      message={errorMessage(error)}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: () => onRetry() }}
      {...ERROR_STATES[error?.kind]}
    />
  );
}
