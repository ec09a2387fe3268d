/** A phone keeps the layout of a screen that is behind another. */
export const KeepLayout = ({ children }) => children;
