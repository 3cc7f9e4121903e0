import { z } from 'zod';
import { errorReplySchema } from '@/core/contracts/common';
import { API_PREFIX, type Route } from '@/core/contracts/route';
import { ROUTES } from '@/core/contracts/routes';
import { version } from '@/package.json';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}

const content = (type: string, schema: object) => ({ content: { [type]: { schema } } });

function parametersOf(place: 'path' | 'query', schema?: z.ZodType) {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function bodyOf({ body, form }: Route) {
  if (form) return content('multipart/form-data', jsonSchema(form.extend({ file: z.file() }), 'input'));
  return body && content('application/json', jsonSchema(body, 'input'));
}

function operationOf(operationId: string, route: Route) {
  const { summary, access, params, query, reply, creates } = route;
  return {
    operationId,
    summary,
    ...(access && { security: access === 'public' ? [] : [{ bearer: [] }, { signedAddress: [] }] }),
    parameters: [...parametersOf('path', params), ...parametersOf('query', query)],
    requestBody: bodyOf(route),
    responses: {
      [creates ? '2XX' : '200']: {
        description: creates ? '201 when it made something new' : 'Done',
        ...(reply ? content('application/json', jsonSchema(reply, 'output')) : content('*/*', {})),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function openApiDocument() {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [name, route] of Object.entries(ROUTES)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operationOf(
      name,
      route,
    );
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Thrum', version },
    servers: [{ url: API_PREFIX }],
    security: [{ bearer: [] }],
    paths,
    components: {
      securitySchemes: {
        bearer: { type: 'http', scheme: 'bearer' },
        signedAddress: { type: 'apiKey', in: 'query', name: 'signature' },
      },
      responses: {
        Error: {
          description: 'What went wrong',
          ...content('application/json', jsonSchema(errorReplySchema, 'output')),
        },
      },
    },
  };
}
