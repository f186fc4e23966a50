export { SharedLinkScreen as default } from '@/components/share/SharedLinkScreen';
