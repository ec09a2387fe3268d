import Constants from 'expo-constants';

const configured = Constants.expoConfig.extra.apiUrl?.replace(/\/+$/, '');

export const serverOrigin = configured ?? window.location.origin;
