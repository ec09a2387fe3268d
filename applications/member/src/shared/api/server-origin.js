import Constants from 'expo-constants';

const configured = Constants.expoConfig.extra.apiUrl?.replace(/\/+$/, '');

export const serverOrigin = configured ?? 'http://127.0.0.1:4000';
