import type { PlanDayRef } from '@/domain/plan/planDays';
import type { ApiSchemas } from '@/domain/records';
import type { Write } from '@/domain/writes/writeSchema';

interface JsonRequest {
    method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    url: string;
    data?: object;
}

export function getPlanDayPath({ profileId, date }: PlanDayRef): string {
    return `/profiles/${profileId}/plan-days/${date}`;
}

export function toJsonRequest(write: Exclude<Write, { type: 'uploadMedia' }>): JsonRequest {
    switch (write.type) {
        case 'updateAccount':
            return { method: 'PATCH', url: '/account', data: write.body };
        case 'saveProfile':
            return { method: 'PUT', url: `/profiles/${write.profileId}`, data: write.body };
        case 'deleteProfile':
            return { method: 'DELETE', url: `/profiles/${write.profileId}` };
        case 'saveWorldItem':
            return { method: 'PUT', url: `/world-items/${write.worldItemId}`, data: write.body };
        case 'deleteWorldItem':
            return { method: 'DELETE', url: `/world-items/${write.worldItemId}` };
        case 'sendChatMessage':
            return { method: 'POST', url: '/chat', data: write.body };
        case 'retryReply':
            return { method: 'POST', url: `/creations/${write.creationId}/reply` };
        case 'saveCreation':
            return { method: 'PUT', url: `/creations/${write.creationId}`, data: write.body };
        case 'deleteCreation':
            return { method: 'DELETE', url: `/creations/${write.creationId}` };
        case 'generateCreation':
            return { method: 'POST', url: `/creations/${write.creationId}/generate` };
        case 'approveCreation':
            return { method: 'POST', url: `/creations/${write.creationId}/approve`, data: write.body };
        case 'duplicateCreation':
            return { method: 'POST', url: `/creations/${write.creationId}/duplicate`, data: write.body };
        case 'requestPageImage':
            return { method: 'POST', url: `/pages/${write.pageId}/image` };
        case 'setPagePhoto':
            return { method: 'PUT', url: `/pages/${write.pageId}/photo`, data: write.body };
        case 'setPageVideo':
            return { method: 'PUT', url: `/pages/${write.pageId}/video`, data: write.body };
        case 'undoPageImage':
            return { method: 'POST', url: `/pages/${write.pageId}/image/undo` };
        case 'saveActivity': {
            const data: ApiSchemas['SaveActivityRequest'] = {
                ...write.content,
                profileId: write.profileId,
                date: write.date,
            };
            return { method: 'PUT', url: `/activities/${write.activityId}`, data };
        }
        case 'deleteActivity':
            return { method: 'DELETE', url: `/activities/${write.activityId}` };
        case 'setActivityCompletion':
            return { method: 'PUT', url: `/activities/${write.activityId}/completion`, data: write.body };
        case 'setActivityChoice':
            return { method: 'PUT', url: `/activities/${write.activityId}/choice`, data: write.body };
        case 'reorderActivities':
            return { method: 'PUT', url: `${getPlanDayPath(write)}/order`, data: write.body };
        case 'resetPlanDay':
            return { method: 'POST', url: `${getPlanDayPath(write)}/reset` };
        case 'addActivities':
            return { method: 'POST', url: `${getPlanDayPath(write)}/activities`, data: write.body };
        case 'applyVoice':
            return { method: 'POST', url: `/voices/${write.voiceId}/apply` };
        case 'deleteVoice':
            return { method: 'DELETE', url: `/voices/${write.voiceId}` };
        case 'createReport':
            return { method: 'POST', url: '/reports', data: write.body };
    }
}
