import openApiDocument from '../../openapi.json' with { type: 'json' };
import type { Fixture } from '../support/fullFixture.ts';
import { policies, routeCases } from './routeCases.ts';

function listPropertyPaths(schema, path: string[]): string[][] {
  if (schema.$ref) {
    return listPropertyPaths(
      openApiDocument.components.schemas[schema.$ref.split('/').at(-1)],
      path,
    );
  }
  const children = Object.entries(
    schema.items ? { 0: schema.items } : (schema.properties ?? {}),
  );
  return [
    path,
    ...children.flatMap(([name, child]) =>
      listPropertyPaths(child, [...path, name]),
    ),
  ];
}

/** Every operation in openapi.json. `inputPaths` locates each of its inputs in a request. */
export const operations = Object.entries(openApiDocument.paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, { parameters, requestBody }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method,
      path,
      inputPaths: [
        ...parameters.map(parameter => [parameter.in, parameter.name]),
        ...(requestBody
          ? listPropertyPaths(requestBody.content['application/json'].schema, [
              'body',
            ])
          : []),
      ],
    })),
);

export type Operation = (typeof operations)[number];

export function getPolicy({ name }: Operation) {
  if (!routeCases[name]) {
    throw new Error(`${name} has no entry in test/security/routeCases.ts`);
  }
  return policies[routeCases[name][0]];
}

/** The valid request of the resources' owner. */
export function buildRequest({ name, path }: Operation, fixture: Fixture) {
  const resourcesByCollection = {
    assessments: fixture.assessment,
    classes: fixture.schoolClass,
    flags: fixture.flag,
    goals: fixture.goal,
    orgs: fixture.org,
    'question-runs': fixture.questionRun,
    'session-questions': fixture.session.questions[0],
    sessions: fixture.session,
    standards: fixture.target,
  };
  return {
    path: {
      id: resourcesByCollection[path.split('/')[1]]?.id,
      standardId: fixture.standardId,
      studentId: fixture.student.id,
      teacherId: fixture.teacher.id,
      userId: fixture.teacher.id,
    },
    query: {},
    body: routeCases[name][1]?.(fixture),
  };
}

function encodeUrlValue(value: unknown) {
  const text =
    typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.slice(0, 2000).toWellFormed());
}

export function sendRequest(
  client,
  operation: Operation,
  { path, query, body },
) {
  const pathname = operation.path.replace(/{(\w+)}/g, (_match, name) =>
    encodeUrlValue(path[name]),
  );
  // An array becomes a repeated parameter.
  const search = Object.entries(query)
    .flatMap(([name, value]) =>
      [value]
        .flat()
        .slice(0, 3)
        .map(item => `${name}=${encodeUrlValue(item)}`),
    )
    .join('&');
  const request = client[operation.method](`${pathname}?${search}`);
  return body === undefined
    ? request
    : request.type('json').send(JSON.stringify(body));
}
