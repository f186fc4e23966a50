import type { components } from '@/generated/api';

export type ApiSchemas = components['schemas'];

export type User = ApiSchemas['User'];
export type Tier = ApiSchemas['Tier'];
export type Profile = ApiSchemas['Profile'];
export type PlayerSettings = ApiSchemas['PlayerSettings'];
export type WorldItem = ApiSchemas['WorldItem'];
export type WorldItemKind = ApiSchemas['WorldItemKind'];
export type Creation = ApiSchemas['Creation'];
export type CreationType = ApiSchemas['CreationType'];
export type CreationStatus = ApiSchemas['CreationStatus'];
export type RequestedType = ApiSchemas['RequestedType'];
export type Page = ApiSchemas['Page'];
export type PageEdit = ApiSchemas['PageEdit'];
export type ChatMessage = ApiSchemas['ChatMessage'];
export type ApprovedContent = ApiSchemas['ApprovedContent'];
export type ApprovedPage = ApiSchemas['ApprovedPage'];
export type PlanDay = ApiSchemas['PlanDay'];
export type Activity = ApiSchemas['Activity'];
export type ChoiceOption = ApiSchemas['ChoiceOption'];
export type Voice = ApiSchemas['Voice'];
export type Share = ApiSchemas['Share'];
export type SyncResponse = ApiSchemas['SyncResponse'];

/** The fields of an activity that a creator edits, without its progress. */
export type ActivityContent = Omit<ApiSchemas['NewActivity'], 'id'>;

/** The fields of a creation that a creator edits. */
export type CreationContent = Pick<ApiSchemas['SaveCreationRequest'], 'title' | 'voiceId' | 'pages'>;

export const DEFAULT_PLAYER_SETTINGS: PlayerSettings = {
    textSize: 'standard',
    narrationSpeed: 'normal',
    narrationMode: 'automatic',
    dayVisibility: 'all',
    canSkipActivities: false,
};
