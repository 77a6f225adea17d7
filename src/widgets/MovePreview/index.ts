export {MovePreview} from './MovePreview';
export {useOpenLink} from './useOpenLink';
