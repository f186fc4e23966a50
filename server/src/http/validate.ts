import validate, { setGlobalOptions } from 'express-zod-safe';

import { ApiError } from '../errors.js';

const MAX_FIELD_ERROR_COUNT = 20;

setGlobalOptions({
    missingSchemaBehavior: 'any',
    handler: (failures, _request, _response, next) => {
        const fieldErrors = failures
            .flatMap(({ type, errors }) =>
                errors.issues.map(({ path, message }) => [path.join('.') || type, message] as const),
            )
            .slice(0, MAX_FIELD_ERROR_COUNT);
        const summary = fieldErrors.map(([field, message]) => `${field}: ${message}`).join('; ');
        next(new ApiError('validation_failed', summary, { fieldErrors: Object.fromEntries(fieldErrors) }));
    },
});

export { validate };
