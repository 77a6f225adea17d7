export {formatMoveDetails} from './formatMoveDetails';
export {MovePicker} from './MovePicker';
