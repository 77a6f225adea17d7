export interface HealthService {}
