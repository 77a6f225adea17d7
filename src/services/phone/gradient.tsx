import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../gradient';

export function PhoneGradient(props: GradientProps): ReactElement {
  return <LinearGradient {...props} />;
}
