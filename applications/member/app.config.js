const { palette } = require('@pharmacy-club/shared/palette');

const name = process.env.CLUB_NAME || 'Pharmacy Club';
const appId = process.env.APP_ID || 'com.example.pharmacyclub';
const apiUrl = process.env.EXPO_PUBLIC_API_URL || undefined;
const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

module.exports = {
  name,
  slug: 'pharmacy-club',
  scheme: 'pharmacy-club',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, infoPlist: { RCTAsyncStorageExcludeFromBackup: true } },
  android: {
    package: appId,
    // A backup would carry the text of scheduled reminders, which names medicines, off the phone.
    allowBackup: false,
    // Without it, Android may deliver a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and expo-brightness ask for these, and nothing here uses them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palette.skyDeep },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: palette.sky, lang: 'en' },
  plugins: [
    'expo-router',
    // The words are English, so a phone set to Arabic or Hebrew must not mirror them.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: palette.skyDeep }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is used to list the nearest pharmacies. It never leaves this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: palette.skyDeep },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads the barcode on a pack. No picture is kept or sent.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl, hasGoogleMapsKey: Boolean(mapsKey) },
};
