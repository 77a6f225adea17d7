export interface AudioService {}
