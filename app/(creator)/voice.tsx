export { VoiceScreen as default } from '@/components/voice/VoiceScreen';
