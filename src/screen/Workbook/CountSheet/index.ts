export {CountSheet} from './CountSheet';
