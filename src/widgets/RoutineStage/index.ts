export {RoutineStage} from './RoutineStage';
