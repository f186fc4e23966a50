export { PinScreen as default } from '@/components/settings/PinScreen';
