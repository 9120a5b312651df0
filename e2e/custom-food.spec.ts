import { expect, test } from './support/fixtures';
import { field, fillIn, tap } from './support/screen';
import { searchFoods } from './foodSteps';

test('a custom food reopens as it was typed, and its nutrients cannot outweigh it', async ({
  page,
  driver,
}) => {
  await searchFoods(page, 'Depot lasagne');
  await tap(page, 'Create custom food');
  await tap(page, 'Per portion', 'radio');
  await fillIn(page, {
    'kcal per portion': '560',
    'Portion weight': '400',
    Protein: '320',
    Fat: '240',
    Carbs: '52',
  });
  await tap(page, 'Save food');
  await expect(page.getByRole('alert')).toHaveText(/together cannot weigh more than 400 g/);
  await fillIn(page, { Protein: '32', Fat: '24' });
  await tap(page, 'Save food');
  await expect.poll(() => driver.api.get('/foods')).toHaveLength(1);

  const [{ id }] = await driver.api.get('/foods');
  await page.goto(`/own-food?id=${id}`);
  await expect(field(page, 'kcal per portion')).toHaveValue('560');
  await fillIn(page, { 'kcal per portion': '580' });
  await tap(page, 'Save');
  await expect
    .poll(() => driver.api.get('/foods'))
    .toMatchObject([{ kcalPer100g: 145, proteinG: 8, fatG: 6, carbsG: 13 }]);
});
