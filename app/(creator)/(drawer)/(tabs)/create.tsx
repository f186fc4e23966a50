export { CreateScreen as default } from '@/components/chat/CreateScreen';
