import { expect, expectUsableScreen, register, signIn, test, TODAY } from './support/fixtures';
import { control, field, figure, fillIn, tap } from './support/screen';

test('onboarding explains each fault at its field and keeps what was typed', async ({ page, server }) => {
  await signIn(page, await register(server));
  await fillIn(page, { Height: '1,80', Weight: '8,0,5', 'Birth date': '1.1.2015' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Height must be between 120 and 230 cm.',
    'Use digits, with at most one comma or point.',
    'Age must be between 16 and 75 years.',
    'Choose one.',
    'Choose one.',
    'Choose one.',
  ]);
  await expect(field(page, 'Weight')).toHaveValue('8,0,5');
  await expectUsableScreen(page);
});

test('the target follows the typing, and shows its arithmetic', async ({ page, driver: _ }) => {
  await page.goto('/my-profile');
  await expect(page.getByText('1730 × 1.5 = 2595, so 2600 kcal')).toBeVisible();
  await tap(page, 'Female', 'radio');
  await expect(page.getByText('Target 2350 kcal')).toBeVisible();
  await expect(page.getByText(/also changes the target of past days/)).toBeVisible();
  await fillIn(page, { Weight: '80,9' });
  await expect(page.getByText('BMI 25.0, over')).toBeVisible();
  await expectUsableScreen(page);

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(field(page, 'Weight')).toHaveValue('80,9');
});

test('an own target counts from today, and "Use calculated" clears it', async ({ page, newDriver }) => {
  const driver = await newDriver({ weighedOn: '2025-03-01' });
  await signIn(page, driver);
  await page.goto('/my-profile');
  await fillIn(page, { 'Your own target (optional)': '2.000' });
  await tap(page, 'Save');
  await expect(figure(page, 'Target: 2000 kcal')).toBeVisible();
  await tap(page, 'Previous day');
  await expect(figure(page, 'Target: 2600 kcal')).toBeVisible();
  await expect
    .poll(async () => (await driver.api.get('/profile')).history.at(-1))
    .toEqual({ from: TODAY, activityLevel: 'medium', kcalTargetOverride: 2000 });

  await page.goto('/my-profile');
  await tap(page, 'Use calculated');
  await tap(page, 'Save');
  await expect(figure(page, 'Target: 2600 kcal')).toBeVisible();
  expect(await driver.api.get('/weights')).toHaveLength(1);
});

test('with every weight deleted, Today asks for one', async ({ page, newDriver }) => {
  const driver = await newDriver();
  const [weighing] = await driver.api.get('/weights');
  await driver.api.delete(`/weights/${weighing.id}`);
  await signIn(page, driver);
  await expect(control(page, /^Add your weight/)).toBeVisible();
  await expect(page.getByText(/BMI \d|kcal left/)).toHaveCount(0);
});

test('onboarding offers a goal, refuses one that is too low, and shows what it does to the target', async ({
  page,
  server,
}) => {
  const driver = await register(server);
  await signIn(page, driver);
  await fillIn(page, { Height: '180', Weight: '80', 'Birth date': '1.1.85', 'Goal weight (optional)': '55' });
  for (const choice of ['Male', 'Bus', /^Medium/]) await tap(page, choice, 'radio');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(/the lowest goal is 59.8 kg/);

  await fillIn(page, { 'Goal weight (optional)': '74,5 kg' });
  await expect(page.getByText('2595 − 550 = 2045, so 2050 kcal')).toBeVisible();
  await expectUsableScreen(page);
  await tap(page, 'Save');
  await expect(control(page, /^Weight 80.0 kg, 5.5 kg to go, BMI 24.7, normal/)).toBeVisible();
  await expect
    .poll(async () => (await driver.api.get('/profile')).weightGoal)
    .toEqual({ kg: 74.5, kgPerWeek: 0.5 });
});
