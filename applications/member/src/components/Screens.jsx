import { MemberHomeScreen } from '@features/home/MemberHomeScreen';
import { useRequiredRoute } from '@shared/session/required-route';
import { useIsRestoring } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Navigators } from './Navigators';

// Nothing can be opened before the navigators exist.
const UNTOUCHABLE = StyleSheet.create({ view: { flex: 1, pointerEvents: 'none' } }).view;

/** A start at Home paints the saved balance by itself, and sets the navigators up after that. */
export function Screens() {
  const firstFrame = useIsRestoring();
  const pathname = usePathname();
  const requiredRoute = useRequiredRoute();
  const [startsAtHome] = useState(pathname === '/' && !requiredRoute);
  if (!firstFrame || !startsAtHome) return <Navigators />;
  return (
    <View style={UNTOUCHABLE}>
      <MemberHomeScreen />
    </View>
  );
}
