export {CountDisplay} from './CountDisplay';
