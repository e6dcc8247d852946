import type { Page } from '@playwright/test';
import { expect, type Account, type Translate } from '../harness';
import { buildQuestion, createAssessment } from './assessments';

export async function findStandardId(
  teacher: Account,
  code: string,
): Promise<string> {
  const { items } = await teacher.api.get(`/standards?query=${code}`);
  return items[0].id;
}

/** A saved assessment, "Unit rates", with one tagged multiple-choice question for each prompt. */
export async function createTaggedAssessment(
  teacher: Account,
  prompts = ['First'],
  fields = {},
) {
  const standardIds = [await findStandardId(teacher, '6.RP.A.2')];
  return createAssessment(teacher, {
    title: 'Unit rates',
    questions: prompts.map(prompt => buildQuestion({ prompt, standardIds })),
    ...fields,
  });
}

/** The controls and common steps of the library and editor. */
export function createEditorDriver(page: Page, t: Translate) {
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  const getField = (key: string, values?: object) =>
    page.getByRole('textbox', { name: t(key, values), exact: true });
  const pressButton = (key: string, values?: object) =>
    getButton(t(key, values)).click();
  const selectRadio = (key: string, values?: object) =>
    page.getByRole('radio', { name: t(key, values), exact: true }).click();
  const getCard = (title: string) => getButton(new RegExp(`^${title},`));
  const getQuestion = (number: number) =>
    getCard(t('questionNumber', { number }));
  const openLibrary = () =>
    page.getByRole('tab', { name: t('tabs.library') }).click();

  return {
    getField,
    getCard,
    getQuestion,
    pressButton,
    selectRadio,
    openLibrary,
    async openAssessment(title: string) {
      await openLibrary();
      await getCard(title).click();
      await getField('editor:titleLabel').waitFor();
    },
    async openNewAssessment() {
      await openLibrary();
      await pressButton('assessments:new.button');
      await pressButton('assessments:new.blank');
    },
    async addTag(query: string, code: string) {
      await pressButton('standards:addTag');
      await getField('standards:search').fill(query);
      await page.getByRole('checkbox', { name: `, ${code} ·` }).click();
      await pressButton('standards:doneWithCount', { count: 1 });
    },
    waitForStatus: (status: string) =>
      expect(
        page
          .getByText(t(`editor:status.${status}`), { exact: true })
          .filter({ visible: true })
          .first(),
      ).toBeVisible(),
  };
}
