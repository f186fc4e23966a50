export { ProfileEditorScreen as default } from '@/components/profile/ProfileEditorScreen';
