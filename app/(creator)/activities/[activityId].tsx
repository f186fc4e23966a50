export { ActivityEditorScreen as default } from '@/components/plan/editor/ActivityEditorScreen';
