import { describe, expect, it } from 'vitest';
import { createOpenApiDocument } from '../../src/http/openApi.ts';
import { routes } from '../../src/routes.ts';
import { startTestServer } from '../support/testServer.ts';
import {
  createFixture,
  getDatabaseFingerprint,
} from '../support/fullFixture.ts';
import {
  buildRequest,
  getPolicy,
  operations,
  sendRequest,
} from './operations.ts';
import { routeCases } from './routeCases.ts';

const server = await startTestServer();
const sharedFixture = await createFixture(server);

/** The ids that must never reach each caller, whatever the route. */
function listPrivateIds(callerName: string) {
  const {
    student,
    removedStudent,
    schoolClass,
    assessment,
    session,
    flag,
    goal,
    org,
  } = sharedFixture;
  const resourcesByCaller = {
    teacher: [removedStudent, goal],
    otherTeacher: [student, schoolClass, assessment, session, flag, goal, org],
    student: [sharedFixture.classmate, removedStudent, flag, org],
    classmate: [student, removedStudent, flag, goal, org],
    removedStudent: [student, session, flag, goal, org],
  };
  return (resourcesByCaller[callerName] ?? []).map(({ id }) => id);
}

it('has a case for every route of the server and of openapi.json', () => {
  const servedNames = Object.entries(
    createOpenApiDocument(routes).paths,
  ).flatMap(([path, pathItem]) =>
    Object.keys(pathItem).map(method => `${method.toUpperCase()} ${path}`),
  );
  const caseNames = Object.keys(routeCases).sort();

  expect(caseNames).toEqual(servedNames.sort());
  expect(caseNames).toEqual(operations.map(({ name }) => name).sort());
});

describe.each(operations.map(operation => [operation.name, operation]))(
  '%s',
  (_name, operation) => {
    const { owner, refusals } = getPolicy(operation);
    const request = buildRequest(operation, sharedFixture);

    // 409 also shows that the request reached the resource, whose state refused it.
    it(`admits ${owner}`, async () => {
      const fixture =
        operation.method === 'get'
          ? sharedFixture
          : await createFixture(server);

      const response = await sendRequest(
        fixture[owner],
        operation,
        buildRequest(operation, fixture),
      );

      expect(response.status, response.text).toBeOneOf([200, 201, 204, 409]);
    });

    it.each(Object.entries(refusals))(
      'refuses %s with %i and writes nothing',
      async (callerName, expectedStatus) => {
        const fingerprint = await getDatabaseFingerprint(server);

        const response = await sendRequest(
          sharedFixture[callerName],
          operation,
          request,
        );

        expect(response.status, response.text).toBe(expectedStatus);
        expect(await getDatabaseFingerprint(server)).toEqual(fingerprint);
      },
    );

    if (operation.method === 'get') {
      const callerNames = [
        'teacher',
        'otherTeacher',
        'student',
        'classmate',
        'removedStudent',
      ];

      it.each(callerNames.filter(name => !(name in refusals)))(
        "shows %s none of the others' data",
        async callerName => {
          const response = await sendRequest(
            sharedFixture[callerName],
            operation,
            request,
          );

          expect(response.status).toBe(200);
          expect(
            listPrivateIds(callerName).filter(id => response.text.includes(id)),
          ).toEqual([]);
        },
      );
    }
  },
);
