import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise ping a third party. Only the club's own server matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
