import {describePhoneEntry} from './describePhoneEntry';

describePhoneEntry('ios');
