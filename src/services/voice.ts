export interface VoiceService {}
