export { ViewerScreen as default } from '@/components/player/ViewerScreen';
