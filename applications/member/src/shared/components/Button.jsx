import { ActivityIndicator } from 'react-native';
import { toneColours } from '../theme/tones';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const VARIANTS = {
  filled: { box: 'border-sky-deep bg-sky-deep', tone: 'white' },
  outlined: { box: 'border-sky-deep bg-white', tone: 'blue' },
  light: { box: 'border-white bg-white', tone: 'blue' },
  danger: { box: 'border-red-deep bg-red-deep', tone: 'white' },
  text: { box: 'border-transparent', tone: 'blue' },
};
const DISABLED = { box: 'border-grey-tint bg-grey-tint', tone: 'muted' };

export function Button({
  label,
  variant = 'filled',
  tone,
  icon,
  loading = false,
  disabled = false,
  compact = false,
  className = '',
  ...props
}) {
  const look = disabled ? DISABLED : { ...VARIANTS[variant], ...(tone && { tone }) };
  const size = compact ? 'min-h-11 rounded-full px-4 py-1' : 'min-h-[52px] rounded-xl px-5 py-2';
  return (
    <Pressable
      role="button"
      name={label}
      aria-busy={loading}
      disabled={disabled || loading}
      className={`flex-row items-center justify-center gap-2 border active:opacity-70 ${size} ${look.box} ${className}`}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={toneColours[look.tone]} />}
      {icon && !loading ? <Icon name={icon} size={20} tone={look.tone} /> : null}
      <Text
        variant={compact ? 'small' : 'body'}
        weight="semibold"
        tone={look.tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
