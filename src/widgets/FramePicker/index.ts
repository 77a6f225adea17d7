export {Filmstrip} from './Filmstrip';
export {FramePicker} from './FramePicker';
