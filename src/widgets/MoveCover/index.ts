export {MoveCover} from './MoveCover';
export {MoveThumbnail} from './MoveThumbnail';
