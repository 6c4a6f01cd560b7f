import { addSpecies, button, checkAccess, expect, field, shown, test } from './support/fixtures';

test('climate is browsed by cause, and the thermometer compares like with like', async ({
  deviceOf,
  student,
  reviewer,
}) => {
  const addFish = (commonName: string, fields: object) =>
    addSpecies(reviewer, { group: 'fish', commonName, scientificName: commonName, ...fields });
  const lethal = { waterLimitMeasure: 'lethalLab', waterLimitSource: 'A long study' };
  await addFish('Bull Trout', {
    ...lethal,
    waterLimitC: 20.9,
    climateCauses: ['warmWater', 'fire'],
    climateOutlook: 'lose',
    climateHelp: 'Plant willows.',
  });
  await addFish('Rainbow Trout', { ...lethal, waterLimitC: 24.3 });
  await addFish('Sculpin', { ...lethal, waterLimitC: 30, waterLimitMeasure: 'criticalLab' });
  const unsourced = await addFish('Dace', { waterLimitC: 28 });

  const page = await deviceOf(student, { viewport: { width: 360, height: 640 } });
  await button(page, 'Climate').click();
  await checkAccess(page);
  await button(page, /Fire.*All 1/).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('button', { name: /Bull Trout.*May lose/ }).click();
  await expect(shown(page, 'Plant willows.')).toBeVisible();
  await expect(shown(page, /Water limit: 69.6.°F \(20.9.°C\)/)).toBeVisible();

  await button(page, 'Compare on the thermometer').click();
  const slider = dialog.getByRole('slider', { name: 'Water temperature' });
  const animals = dialog.getByRole('button', { name: /A long study/ });
  await slider.press('PageUp');
  await slider.press('PageUp');
  await expect(slider).toHaveAttribute('aria-valuetext', /69.°F \(20.6.°C\)/);
  await expect(animals).toHaveText([/Bull Trout.*Near limit/, /Rainbow Trout.*Under limit/]);
  await slider.press('ArrowRight');
  await expect(shown(page, 'Too warm for: Bull Trout')).toBeVisible();
  await checkAccess(page);

  const { x, y, width, height } = (await slider.boundingBox())!;
  const input = await page.context().newCDPSession(page);
  const at = (share: number) => [{ x: x + share * width, y: y + height / 2 }];
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0.25) });
  await expect(slider).toHaveAttribute('aria-valuenow', '50');
  await input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(1.05) });
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(slider).toHaveAttribute('aria-valuenow', '80');
  await expect(animals).toHaveText([/Too warm/, /Too warm/]);

  await dialog.getByRole('radio', { name: 'Sudden heat' }).click();
  await expect(animals).toHaveText([/Sculpin.*Under limit/]);
  await expect(dialog).not.toContainText('Dace');

  const desk = await deviceOf(reviewer);
  await desk.goto(`/app/staff/species/${unsourced.id}`);
  const warning = shown(desk, /Readers will not see this figure/);
  await field(desk, 'Source of the water limit').fill('A survey');
  await expect(warning).toBeVisible();
  await desk.getByRole('radio', { name: 'Upper limit of growth' }).click();
  await expect(warning).toHaveCount(0);
});
