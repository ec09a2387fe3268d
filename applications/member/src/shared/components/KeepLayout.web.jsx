import { useIsFocused } from 'expo-router';
import { Freeze } from 'react-freeze';

/**
 * In a browser, a screen that is behind another has no size. A list that measured its rows then
 * would lose its place, so it is not drawn again until its screen is back in front.
 */
export const KeepLayout = ({ children }) => <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
