import {describePhoneEntry} from './describePhoneEntry';

describePhoneEntry('android');
