import type { Page } from '@playwright/test';
import { getFigure } from './support/activity';
import { expect, inspectScreen, press, screen, test } from './support/fixtures';
import { findPartRow } from './support/gear';

const getHeading = (page: Page, name: string) => screen(page).getByRole('heading', { name, exact: true });

async function answerQuestions(page: Page, gearId: string, ...buttonNames: string[]) {
  await page.goto(`/gear/${gearId}`);
  for (const name of ['Problem Solver', ...buttonNames]) await press(page, name);
}

test('lists only the symptoms that the bike’s suspension allows', async ({ page, rider }) => {
  await answerQuestions(page, (await rider.addGear({ suspension: 'hardtail' })).id);
  const expected = ['Problem Solver', 'Fork', 'Drivetrain', 'Brakes', 'Tires', 'Noises'];
  await expect(screen(page).getByRole('heading')).toHaveText(expected);
  await inspectScreen(page, 'solver-symptoms');
});

test('a result links to a part that is due', async ({ page, rider }) => {
  const { id } = await rider.addGear({ startingHours: 65 });
  await answerQuestions(page, id, 'Chain skipping', 'Yes', 'Yes');
  await expect(getHeading(page, 'The chain is worn')).toBeVisible();
  await expect(findPartRow(page, 'Chain')).toContainText('Due');
  await inspectScreen(page, 'solver-chain');
  await findPartRow(page, 'Chain').click();
  await expect(page).toHaveURL(`/part/${id}.chain`);
});

test('a result links to the current suspension setup', async ({ page, rider }) => {
  const { id } = await rider.addGear();
  await rider.must('POST', '/suspension', { gearId: id, label: 'Bike park', forkPsi: 95, shockPsi: 210 });
  await answerQuestions(page, id, 'Fork harsh on small bumps', 'Yes');
  await expect(getHeading(page, 'The spring is too firm')).toBeVisible();
  await inspectScreen(page, 'solver-fork');
  await press(page, /^Bike park/);
  await expect(getFigure(page, 'Fork: 95 psi')).toBeVisible();
});

test('a brake result advises against riding', async ({ page, rider }) => {
  await answerQuestions(page, (await rider.addGear()).id, 'Brakes weak or spongy', 'Yes');
  await expect(screen(page).getByRole('alert')).toContainText('Do not ride');
  await inspectScreen(page, 'solver-brakes');
});

test('Back returns to the previous question', async ({ page, rider }) => {
  await answerQuestions(page, (await rider.addGear()).id, 'Chain skipping', 'Yes', 'No', 'Back one step');
  await expect(getHeading(page, 'Does a chain checker show the chain as worn?')).toBeVisible();
  await inspectScreen(page, 'solver-question');
});

test('Start over clears the answers', async ({ page, rider }) => {
  await answerQuestions(page, (await rider.addGear()).id, 'Chain skipping', 'Yes', 'Start over', 'Chain skipping');
  await expect(getHeading(page, 'Does it skip mainly when you pedal hard?')).toBeVisible();
});
