import { View } from 'react-native';

const HIDDEN = { display: 'none' };

/** For what comes and goes as a member types: showing it again is quicker than making it anew. */
export function Hideable({ hidden, ...props }) {
  return <View style={hidden ? HIDDEN : undefined} {...props} />;
}
