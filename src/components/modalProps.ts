import type {ModalProps} from 'react-native';

export const OVERLAY_MODAL_PROPS: ModalProps = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  // Without this, iOS rotates a landscape screen to portrait.
  supportedOrientations: ['portrait', 'landscape'],
};
