import type {View} from 'react-native';

export interface ViewCaptureService {
  /** Captures the whole of `view`, which must have `collapsable={false}`. */
  writePng(view: View, targetPath: string): Promise<void>;
}
