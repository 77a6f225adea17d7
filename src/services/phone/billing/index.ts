import {Platform} from 'react-native';
import {requireStoreModule} from '../../../../modules/store-billing';
import {phoneNetwork} from '../network';
import {createAppStoreClient} from './appStore';
import {createBillingService} from './createBillingService';
import {createPlayStoreClient} from './playStore';

export const phoneBilling = createBillingService(
  Platform.OS === 'ios'
    ? createAppStoreClient(requireStoreModule())
    : createPlayStoreClient(requireStoreModule()),
  phoneNetwork,
);
