export {MoveStage} from './MoveStage';
export {RoutineStage} from './RoutineStage';
