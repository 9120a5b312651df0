import { unfold } from './foodSteps';
import { expect, newEmail, PASSWORD, signIn, test } from './support/fixtures';
import { control, figure, fillIn, tap } from './support/screen';

async function registerAndOnboard(page, email, birthDate = '1.1.1985') {
  await page.goto('/');
  await tap(page, 'Register');
  await fillIn(page, { 'E-mail': email, Password: PASSWORD });
  await tap(page, 'Create account');
  await fillIn(page, { Height: '180', Weight: '80', 'Birth date': birthDate });
  await expect(page.getByText('BMI 24.7, normal')).toBeVisible();
  for (const choice of ['Male', 'Bus', /^Medium/]) await tap(page, choice, 'radio');
  await tap(page, 'Save');
  await expect(control(page, 'Today', 'heading')).toBeVisible();
}

test('check 1: a fresh install leads through the profile to Today, with BMI 24.7, normal', async ({
  page,
}) => {
  await registerAndOnboard(page, newEmail());
  await expect(page.getByText('BMI 24.7, normal')).toBeVisible();
  await expect(page.getByText('Nothing logged today')).toBeVisible();
});

for (const [age, target] of [
  [40, 2600],
  [35, 2630],
]) {
  test(`check 2: a man of ${age}, 180 cm, 80 kg and medium has a target of ${target} kcal`, async ({
    page,
  }) => {
    await registerAndOnboard(page, newEmail(), `1.1.${2025 - age}`);
    await expect(figure(page, `Target: ${target} kcal`)).toBeVisible();
  });
}

test('all five kinds of entry outlast a server restart and reach a second phone', async ({
  page,
  server,
  openPhone,
}) => {
  const email = newEmail();
  await registerAndOnboard(page, email);

  await tap(page, 'Add food');
  await fillIn(page, { 'Search foods': 'apple' });
  await control(page, /^Add Apple, raw/)
    .first()
    .click();
  await tap(page, 'Done');
  await tap(page, 'Add activity');
  await tap(page, 'Add Cycling, 30 min');
  await tap(page, 'Add weight');
  await fillIn(page, { Weight: '79,5' });
  await tap(page, 'Save');
  await tap(page, 'Replace');
  await tap(page, 'Add shift');
  await fillIn(page, { Start: '0447', End: '11.30' });
  await tap(page, /^Save/);
  await tap(page, 'Add sleep');
  await fillIn(page, { Start: '21', End: '4:00' });
  const lastWrite = page.waitForResponse(
    (answer) => answer.request().postData()?.includes('"sleep"') ?? false,
  );
  await tap(page, /^Save/);
  await lastWrite;

  await server.restart();
  const second = await openPhone();
  await signIn(second, { email, password: PASSWORD });
  await unfold(second, 'Lunch');
  for (const entry of [
    /^Apple, raw, .*180 g, 94 kcal/,
    /^Cycling, .*272 kcal/,
    /^Weight 79\.5 kg/,
    /^Last shift, .*04:47–11:30/,
    /^Last sleep, .*21:00–04:00/,
  ]) {
    await expect(control(second, entry)).toBeVisible();
  }
});
