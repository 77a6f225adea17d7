export {useClick} from './useClick';
