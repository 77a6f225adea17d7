export {CurrentNotes} from './CurrentNotes';
