import type {VoiceService} from '../voice';

export const phoneVoice: VoiceService = {};
