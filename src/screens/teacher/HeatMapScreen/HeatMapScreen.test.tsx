import { screen } from '@testing-library/react-native';
import {
  buildClassAnalytics,
  buildMastery,
  renderClassAnalytics,
} from '../../../../dev/testing/analyticsFixtures';
import { pressButton } from '../../../../dev/testing/interactions';

async function renderHeatMap(standardCount: number) {
  const standards = Array.from({ length: standardCount }, (_, index) =>
    buildMastery({
      standardId: `standard-${index + 1}`,
      code: `T${index + 1}`,
    }),
  );
  await renderClassAnalytics({
    'GET /classes/{id}/analytics': buildClassAnalytics({ standards }),
  });
  await pressButton(/^Heat map/);
}

it("speaks each of a student's cells", async () => {
  await renderHeatMap(2);

  expect(
    await screen.findByLabelText(
      'Maya Chen, T1: 50%, T2: Not enough data · 0 of 3 questions so far',
    ),
  ).toBeOnTheScreen();
});

it('pages to the standards that do not fit', async () => {
  await renderHeatMap(8);

  await pressButton('Next standards');

  expect(await screen.findByLabelText(/^Maya Chen, .*T8: /)).toBeOnTheScreen();
});
