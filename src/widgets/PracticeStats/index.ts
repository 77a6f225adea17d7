export {Statistic, StatisticRow} from './Statistic';
export {StreakCard} from './StreakCard';
export {usePractices} from './usePractices';
export {useToday} from './useToday';
