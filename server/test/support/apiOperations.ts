/** The operations of `openapi.json`, and a way to send a request to any of them. */
import { readFile } from 'node:fs/promises';

import { createJpeg, type TestUser } from './factories.ts';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface JsonSchema {
  $ref?: string;
  type?: string;
  format?: string;
  enum?: string[];
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

interface OperationObject {
  operationId: string;
  security: object[];
  parameters?: { in: string; name: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
  responses: object;
}

interface OpenApiDocument {
  paths: Record<string, Record<Method, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
}

interface InputField {
  /** The field's location within a `RequestInput`, such as `['body', 'photoIds', 0]`. */
  keys: (string | number)[];
  /** `enum`, or else the schema's format or type. */
  kind?: string;
}

export interface RequestInput {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

export type ApiOperation = (typeof apiOperations)[number];

const document: OpenApiDocument = JSON.parse(
  await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

function listFields(schema: JsonSchema, keys: InputField['keys']): InputField[] {
  if (schema.$ref) {
    return listFields(document.components.schemas[schema.$ref.split('/').at(-1)!]!, keys);
  }
  if (schema.anyOf) {
    return listFields(schema.anyOf[0]!, keys);
  }
  if (schema.items) {
    return listFields(schema.items, [...keys, 0]);
  }
  if (schema.properties) {
    return Object.entries(schema.properties).flatMap(([name, property]) =>
      listFields(property, [...keys, name]),
    );
  }
  return [{ keys, kind: schema.enum ? 'enum' : (schema.format ?? schema.type) }];
}

export const apiOperations = Object.entries(document.paths).flatMap(([pathTemplate, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => {
    const { operationId, security, parameters = [], requestBody, responses } = operation;
    const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
    const parameterFields = parameters
      .filter((parameter) => parameter.in !== 'header')
      .flatMap((parameter) => listFields(parameter.schema, [parameter.in, parameter.name]));
    return {
      operationId,
      method: method as Method,
      pathTemplate,
      mediaType,
      isPublic: security.length === 0,
      successStatus: Number(Object.keys(responses)[0]),
      fields: [...parameterFields, ...(content ? listFields(content.schema, ['body']) : [])],
    };
  }),
);

/** `encodeURIComponent` throws for a lone surrogate, so its bytes are spelled out. */
export function encodeUrlValue(value: unknown) {
  return String(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');
}

export async function sendOperation(
  client: Pick<TestUser, Method>,
  { method, pathTemplate, mediaType }: ApiOperation,
  { path = {}, query = {}, body }: RequestInput,
) {
  const pathname = pathTemplate.replace(/{(\w+)}/g, (_match, name) => encodeUrlValue(path[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
  const request = client[method](`${pathname}?${search.join('&')}`);
  if (mediaType !== 'multipart/form-data') {
    return request.send(body);
  }
  for (const [name, value] of Object.entries(body ?? {})) {
    request.field(name, String(value));
  }
  return request.attach('file', await createJpeg(), 'photo.jpg');
}
