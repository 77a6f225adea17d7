export {DraftSaveError} from './DraftSaveError';
