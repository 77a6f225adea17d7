import {createElement} from 'react';
import {useServices} from '../../../src/services/ServicesContext';

/** The request is available as `services.camera.props.tracking`. */
function HandCamera(props) {
  const {CameraPreview} = useServices().camera;
  return createElement(CameraPreview, {...props, position: 'front'});
}

export function createFakeHandTracking() {
  return {HandCamera};
}
