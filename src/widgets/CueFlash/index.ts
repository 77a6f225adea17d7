export {CueFlash} from './CueFlash';
