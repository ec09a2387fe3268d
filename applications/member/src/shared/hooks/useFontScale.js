import { useWindowDimensions } from 'react-native';

export const useFontScale = () => useWindowDimensions().fontScale;
