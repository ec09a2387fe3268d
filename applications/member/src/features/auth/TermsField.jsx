import { Button, CheckboxField } from '@shared/components';
import { router } from 'expo-router';
import { View } from 'react-native';

const LINKS = {
  'Read the terms': '/terms',
  'Privacy notice': '/privacy-notice',
  'Contact us': '/contact',
};

export function TermsField({ form }) {
  return (
    <View>
      <CheckboxField form={form} name="acceptTerms" label="I accept the club's terms" />
      <View className="ml-6 flex-row flex-wrap">
        {Object.entries(LINKS).map(([label, route]) => (
          <Button
            key={route}
            label={label}
            variant="text"
            compact
            onPress={() => router.push(route)}
          />
        ))}
      </View>
    </View>
  );
}
