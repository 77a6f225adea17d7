import {Linking} from 'react-native';
import type {ExternalLinksService} from '../externalLinks';

export const phoneExternalLinks: ExternalLinksService = {
  openUrl: url => Linking.openURL(url),
};
