import Clipboard from '@react-native-clipboard/clipboard';
import type {ClipboardService} from '../clipboard';

export const phoneClipboard: ClipboardService = {
  readText: () => Clipboard.getString(),
};
