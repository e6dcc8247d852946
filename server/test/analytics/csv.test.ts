import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { enrollStudent, removeStudent } from '../support/classes.ts';
import {
  CORRECT,
  createClassOf,
  runSession,
  UNANSWERED,
  WRONG,
} from '../support/history.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function downloadRows(teacher, path: string) {
  const response = await teacher.get(path).expect(200);
  return parse(response.text, { bom: true });
}

async function exportAnswer(answer: string) {
  const fixture = await createClassOf(server);
  const { id } = await runSession(fixture, [[answer]], {
    questions: [{ type: 'text' }],
  });
  const [, row] = await downloadRows(
    fixture.teacher,
    `/sessions/${id}/results.csv`,
  );
  return row[4];
}

it("exports a session's scores and answers", async () => {
  const fixture = await createClassOf(server, ['Ava', 'Ben']);
  const { id } = await runSession(fixture, [[CORRECT, WRONG, UNANSWERED]], {
    questions: [{ prompt: 'One' }, { prompt: 'Two' }, { prompt: 'Three' }],
  });

  const rows = await downloadRows(
    fixture.teacher,
    `/sessions/${id}/results.csv`,
  );

  expect(rows.map(row => row.join('|'))).toEqual([
    'Student|Score (%)|Points earned|Points possible|1. One|1. Points|2. Two|2. Points|3. Three|3. Points',
    'Ava|33.33|1|3|25|1|20|0|Skipped|0',
    'Ben|No answers||||||||',
  ]);
});

it('labels a student who joined after the session ended', async () => {
  const fixture = await createClassOf(server, ['Ava']);
  const { id } = await runSession(fixture, [[CORRECT]]);
  server.clock.advance(1000);
  await enrollStudent(server, fixture.schoolClass, 'Zoe');

  const rows = await downloadRows(
    fixture.teacher,
    `/sessions/${id}/results.csv`,
  );

  expect(rows.at(-1)?.slice(0, 2)).toEqual(['Zoe', 'Joined later']);
});

it('exports a gradebook with an empty cell for an absence', async () => {
  server.clock.set('2027-01-12T15:00:00Z');
  const fixture = await createClassOf(server, ['Ava', 'Ben']);
  await runSession(fixture, [[CORRECT], [WRONG]], { title: 'Ratios' });
  await runSession(fixture, [[CORRECT, WRONG]], { title: 'Rates' });

  const rows = await downloadRows(
    fixture.teacher,
    `/classes/${fixture.schoolClass.id}/gradebook.csv`,
  );

  expect(rows).toEqual([
    ['Student', 'Average (%)', '2027-01-12 Ratios', '2027-01-12 Rates'],
    ['Ava', '75', '100', '50'],
    ['Ben', '0', '0', ''],
  ]);
});

it('gives a poll no column in the gradebook', async () => {
  const fixture = await createClassOf(server);
  await runSession(fixture, [[CORRECT]], { format: 'poll' });

  const [header] = await downloadRows(
    fixture.teacher,
    `/classes/${fixture.schoolClass.id}/gradebook.csv`,
  );

  expect(header).toEqual(['Student', 'Average (%)']);
});

it.each(['gradebook', 'mastery'])(
  'omits a removed student from %s.csv',
  async name => {
    const fixture = await createClassOf(server, ['Ava', 'Ben']);
    const { teacher, schoolClass, student } = fixture;
    await runSession(fixture, [[CORRECT], [WRONG]]);
    await removeStudent(teacher, schoolClass, student).expect(204);

    const rows = await downloadRows(
      teacher,
      `/classes/${schoolClass.id}/${name}.csv`,
    );

    expect(rows.map(row => row[0])).toEqual(['Student', 'Ben']);
  },
);

it('exports mastery by student and standard in the requested language', async () => {
  const fixture = await createClassOf(server, ['Ava', 'Ben']);
  await runSession(fixture, [[CORRECT, CORRECT, CORRECT], [WRONG]]);

  const rows = await downloadRows(
    fixture.teacher,
    `/classes/${fixture.schoolClass.id}/mastery.csv?language=es`,
  );

  expect(rows).toEqual([
    ['Estudiante', 'Dominio general (%)', 'LT-1 (%)'],
    ['Ava', '100', '100'],
    ['Ben', 'Datos insuficientes', 'Datos insuficientes'],
  ]);
});

it('writes dates in the requested time zone', async () => {
  server.clock.set('2027-01-13T02:00:00Z');
  const fixture = await createClassOf(server);
  await runSession(fixture, [[CORRECT]]);

  const [header] = await downloadRows(
    fixture.teacher,
    `/classes/${fixture.schoolClass.id}/gradebook.csv?timeZone=America/Los_Angeles`,
  );

  expect(header[2]).toBe('2027-01-12 Exit ticket');
});

it('refuses an unknown time zone', async () => {
  const { teacher, schoolClass } = await createClassOf(server, []);

  const response = await teacher
    .get(`/classes/${schoolClass.id}/gradebook.csv?timeZone=Mars/Base`)
    .expect(400);

  expect(response.body.fields).toEqual({ timeZone: { code: 'invalid' } });
});

it('starts with a byte order mark', async () => {
  const { teacher, schoolClass } = await createClassOf(server, []);

  const { text } = await teacher.get(
    `/classes/${schoolClass.id}/gradebook.csv`,
  );

  expect(text).toBe('\uFEFF"Student","Average (%)"\r\n');
});

it('keeps an accented name with a comma in one cell', async () => {
  const fixture = await createClassOf(server, ['Muñoz, José']);

  const [, row] = await downloadRows(
    fixture.teacher,
    `/classes/${fixture.schoolClass.id}/gradebook.csv`,
  );

  expect(row).toEqual(['Muñoz, José', '']);
});

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])(
  'keeps the formula %s as text',
  async answer => {
    expect(await exportAnswer(answer)).toBe(`'${answer}`);
  },
);

it.each(['3/4', '6 3/14', '2:3', '1-5'])(
  'keeps %s from becoming a date or a time',
  async answer => {
    expect(await exportAnswer(answer)).toBe(`'${answer}`);
  },
);

it('keeps quotes and line breaks inside their cell', async () => {
  expect(await exportAnswer('a "b"\nc')).toBe('a "b"\nc');
});

it('names the file after a title that has accents and a slash', async () => {
  server.clock.set('2027-01-12T15:00:00Z');
  const fixture = await createClassOf(server);
  const { id } = await runSession(fixture, [[CORRECT]], {
    title: 'Dividir 1/2 ✓',
  });

  const { headers } = await fixture.teacher.get(`/sessions/${id}/results.csv`);

  expect(decodeURIComponent(headers['content-disposition'])).toContain(
    'Dividir 1-2 ✓ 2027-01-12.csv',
  );
});
