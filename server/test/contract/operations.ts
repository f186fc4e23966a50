import openApiDocument from '../../openapi.json' with { type: 'json' };

/** Every operation of `openapi.json`, named like `PUT /profiles/{id}`. */
export const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, operation]) => ({
        name: `${method.toUpperCase()} ${path}`,
        isPublic: 'security' in operation,
    })),
);
