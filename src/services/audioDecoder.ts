export interface AudioDecoderService {}
