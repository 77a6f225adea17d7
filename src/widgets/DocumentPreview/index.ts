export {DocumentPreview} from './DocumentPreview';
