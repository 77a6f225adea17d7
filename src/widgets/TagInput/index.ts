export {TagInput} from './TagInput';
