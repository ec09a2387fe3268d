import { readableEmail } from '@pharmacy-club/shared/schemas/account';
import { Card, Text } from '@shared/components';
import { formatDay } from '@shared/utils/format';
import { View } from 'react-native';

function initialsOf(name) {
  const [first, ...others] = name.split(/\s+/).map((word) => [...word][0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function MemberSummary({ member }) {
  return (
    <Card className="items-center gap-1">
      <View
        aria-hidden
        className="mb-1 h-[5rem] w-[5rem] items-center justify-center rounded-full bg-sky-light"
      >
        <Text variant="title" weight="bold" role="none" allowFontScaling={false}>
          {initialsOf(member.name)}
        </Text>
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {member.name}
      </Text>
      <Text className="max-w-full text-center">{readableEmail(member.email)}</Text>
      <Text variant="small" tone="muted" className="text-center">
        Member since {formatDay(member.createdAt)}
      </Text>
    </Card>
  );
}
