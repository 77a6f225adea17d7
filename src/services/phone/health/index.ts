import {Platform} from 'react-native';
import type {HealthService} from '../../health';

// Each library binds its native module on import, so only one may be evaluated.
export const phoneHealth: HealthService =
  Platform.OS === 'ios'
    ? require('./healthKit').healthKit
    : require('./healthConnect').healthConnect;
