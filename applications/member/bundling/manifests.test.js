const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { Platform } = require('react-native');

/** What `expo prebuild` would write, worked out by Expo's own plugins. */
function introspect(env) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

if (Platform.OS === 'ios') {
  test("iOS's manifest has what launching and uploading need", () => {
    const { infoPlist, entitlements } = introspect({ BUILD_NUMBER: '42' })._internal.modResults.ios;
    expect(infoPlist).toMatchObject({
      CFBundleVersion: '42',
      UIApplicationSceneManifest: { UISceneConfigurations: expect.any(Object) },
      NSMotionUsageDescription: expect.stringContaining('not used'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('map’s provider'),
      NSCameraUsageDescription: expect.stringContaining('barcode'),
    });
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });
} else {
  test("Android's manifest has the build number, light pickers, exact alarms and no backup", () => {
    const config = introspect({ BUILD_NUMBER: '42' });
    const { manifest, strings } = config._internal.modResults.android;
    expect(config.android.versionCode).toBe(42);
    expect(strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
      _: 'light',
    });
    const asked = manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    expect(asked).toContain('android.permission.SCHEDULE_EXACT_ALARM');
    expect(asked.join()).not.toMatch(
      /RECORD_AUDIO|ACTIVITY_RECOGNITION|BACKGROUND_LOCATION|STORAGE/,
    );
    expect(manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('a build number that a store would refuse stops the build', () => {
    expect(() => introspect({ BUILD_NUMBER: '1.2' })).toThrow('BUILD_NUMBER must be');
  });
}
