export const updateAction = { label: 'Reload the app', onPress: () => window.location.assign('/') };
