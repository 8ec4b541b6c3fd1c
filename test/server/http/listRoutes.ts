export interface RouteField {
  location: 'path' | 'query' | 'body';
  name: string;
  isUuid: boolean;
}

export interface Route {
  name: string;
  method: string;
  path: string;
  requiresToken: boolean;
  fields: RouteField[];
}

function listFields({ parameters = [], requestBody }): RouteField[] {
  const bodySchema = requestBody?.content['application/json'].schema;
  const bodyProperties = (bodySchema?.anyOf?.at(-1) ?? bodySchema)?.properties ?? {};
  const bodyParameters = Object.entries(bodyProperties).map(([name, schema]) => ({
    in: 'body',
    name,
    schema,
  }));
  return [...parameters, ...bodyParameters].map((parameter) => ({
    location: parameter.in,
    name: parameter.name,
    isUuid: parameter.schema.format === 'uuid',
  }));
}

/** Lists every route in an OpenAPI document. */
export function listRoutes(document): Route[] {
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      requiresToken: operation.security[0]?.bearerToken !== undefined,
      fields: listFields(operation),
    })),
  );
}
