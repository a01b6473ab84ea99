import { View } from 'react-native';

/** Tests fire `valueChange` on it: see `pickDateTime` in `test/actions.js`. */
export default function DateTimePicker(props) {
  return <View testID="native-date-time-picker" {...props} />;
}
