import { ALL_ROUTES } from '@gareichi/core/api/allRoutes';
import { fileResponseSchema, type RouteContract } from '@gareichi/core/api/routeContract';
import { errorBodySchema } from '@gareichi/core/errors/requestError';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { idempotencyHeaderSchema } from './requestParsing';

const binarySchema = z.string().meta({ format: 'binary' });
const errorComponentSchema = errorBodySchema.meta({ id: 'Error' });

function describeRequestBody(route: RouteContract): ZodOpenApiOperationObject['requestBody'] {
  if (route.upload) {
    return {
      required: true,
      content: { 'multipart/form-data': { schema: z.object({ file: binarySchema }) } },
    };
  }
  return route.body && { required: true, content: { 'application/json': { schema: route.body } } };
}

function describeSecurity(route: RouteContract): ZodOpenApiOperationObject['security'] {
  if (route.access === 'public') {
    return [];
  }
  return route.access === 'guest_or_member' ? [{}, { bearer: [] }] : [{ bearer: [] }];
}

function describeOperation(route: RouteContract): ZodOpenApiOperationObject {
  const successContent =
    route.response === fileResponseSchema
      ? { 'application/octet-stream': { schema: binarySchema } }
      : { 'application/json': { schema: route.response } };
  return {
    summary: route.summary,
    'x-access': route.access,
    security: describeSecurity(route),
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(route.idempotent && { header: idempotencyHeaderSchema }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      [route.status ?? 200]: { description: 'Success', content: successContent },
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorComponentSchema } },
      },
    },
  };
}

export function createOpenApiDocument(publicUrl: string): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of ALL_ROUTES) {
    paths[route.path] = {
      ...paths[route.path],
      [route.method.toLowerCase()]: describeOperation(route),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Gareichi API', version: '1.0.0' },
    servers: [{ url: publicUrl }],
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
