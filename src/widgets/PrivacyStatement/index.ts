export {PrivacyStatement} from './PrivacyStatement';
