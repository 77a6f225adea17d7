export {CLICK_TONES, useClick} from './useClick';
