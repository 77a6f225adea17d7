import type {HealthService} from '../health';

export const phoneHealth: HealthService = {};
