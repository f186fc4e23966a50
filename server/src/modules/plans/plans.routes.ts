import { Router } from 'express';

import { idInput } from '../../commonSchemas.js';
import type { Dependencies } from '../../dependencies.js';
import { createAuthMiddleware } from '../../http/authenticate.js';
import { validate } from '../../http/validate.js';
import {
    deleteActivity,
    saveActivity,
    setActivityChoice,
    setActivityCompletion,
} from './activities.service.js';
import { addActivities, reorderActivities, resetPlanDay } from './planDays.service.js';
import {
    addActivitiesInput,
    reorderActivitiesInput,
    resetPlanDayInput,
    saveActivityInput,
    setActivityChoiceInput,
    setActivityCompletionInput,
} from './plans.schemas.js';

export function createPlanRouter(dependencies: Dependencies): Router {
    const router = Router();
    const authenticate = createAuthMiddleware(dependencies);

    router.put(
        '/activities/:id',
        authenticate,
        validate(saveActivityInput),
        async ({ params, body }, response) => {
            response.json(await saveActivity(dependencies, response.locals.actor, params.id, body));
        },
    );

    router.delete('/activities/:id', authenticate, validate(idInput), async ({ params }, response) => {
        response.json(await deleteActivity(dependencies, response.locals.actor, params.id));
    });

    router.put(
        '/activities/:id/completion',
        authenticate,
        validate(setActivityCompletionInput),
        async ({ params, body }, response) => {
            response.json(await setActivityCompletion(dependencies, response.locals.actor, params.id, body));
        },
    );

    router.put(
        '/activities/:id/choice',
        authenticate,
        validate(setActivityChoiceInput),
        async ({ params, body }, response) => {
            response.json(
                await setActivityChoice(dependencies, response.locals.actor, params.id, body.chosenOptionId),
            );
        },
    );

    router.put(
        '/profiles/:id/plan-days/:date/order',
        authenticate,
        validate(reorderActivitiesInput),
        async ({ params, body }, response) => {
            const address = { profileId: params.id, date: params.date };
            response.json(
                await reorderActivities(dependencies, response.locals.actor, address, body.activityIds),
            );
        },
    );

    router.post(
        '/profiles/:id/plan-days/:date/reset',
        authenticate,
        validate(resetPlanDayInput),
        async ({ params }, response) => {
            const address = { profileId: params.id, date: params.date };
            response.json(await resetPlanDay(dependencies, response.locals.actor, address));
        },
    );

    router.post(
        '/profiles/:id/plan-days/:date/activities',
        authenticate,
        validate(addActivitiesInput),
        async ({ params, body }, response) => {
            const address = { profileId: params.id, date: params.date };
            response.json(await addActivities(dependencies, response.locals.actor, address, body));
        },
    );

    return router;
}
