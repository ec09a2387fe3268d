import { Children } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOnline } from '../hooks/useOnline';
import { toneTints } from '../theme/tones';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  green: 'check-circle-outline',
  amber: 'alert-outline',
  red: 'alert-circle-outline',
};

export function Notice({ tone = 'blue', icon, title, children, action, className = '', ...props }) {
  const box = { role: tone === 'red' ? 'alert' : undefined, ...props };
  const words = [title, Children.toArray(children).join('')].filter(Boolean).join('. ');
  useAnnouncement(box.role === 'alert' && words);
  return (
    <View className={`flex-row gap-3 rounded-xl p-3 ${toneTints[tone]} ${className}`} {...box}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} size={22} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text weight="semibold" tone={tone}>
            {title}
          </Text>
        ) : null}
        {children ? <Text variant={title ? 'small' : 'body'}>{children}</Text> : null}
        {action && <Button variant="outlined" compact className="mt-2 self-start" {...action} />}
      </View>
    </View>
  );
}

/** Shows only while offline. The children say what needs a connection. */
export function OfflineNotice({ children, className }) {
  if (useOnline()) return null;
  return (
    <Notice role="alert" tone="amber" icon="wifi-off" title="You're offline" className={className}>
      {children}
    </Notice>
  );
}
