import { expect, test } from './support/fixtures';
import { expectScreen, getButton, getVisibleText } from './support/screenControls';
import { connectTerminal, getServiceChip, pollUntilVisible } from './support/terminalFlow';

const WIDGET_LABELS = [
  'SINR',
  'Tilt',
  'Obstructions',
  'True North',
  'Angle',
  'Heading (Yaw)',
  'Temperature',
  'Service status',
];

function getWidgets(page, name?: string) {
  return page.getByRole('group', { name: 'Widgets' }).getByRole('button', { name });
}

function listWidgetLabels(page) {
  return getWidgets(page).evaluateAll((cards) => cards.map((card) => card.ariaLabel.split(':')[0]));
}

async function dragWidget(page, label, targetLabel) {
  const target = await page.getByRole('img', { name: `Drag ${targetLabel}` }).boundingBox();
  await page.getByRole('img', { name: `Drag ${label}` }).hover();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await page.mouse.up();
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.launchSignedIn();
});

test('check 3: a hidden Tilt and a dragged Heading are kept after a restart', async ({
  app,
  page,
}) => {
  const expectedLabels = [
    'Heading (Yaw)',
    'SINR',
    'Obstructions',
    'True North',
    'Angle',
    'Temperature',
    'Service status',
  ];
  await connectTerminal(page);
  await getButton(page, 'Edit widgets').click();
  await page.getByRole('switch', { name: 'Tilt' }).click();
  await expect(page.getByRole('switch', { name: 'Tilt' })).not.toBeChecked();
  await dragWidget(page, 'Heading', 'SINR');
  await getButton(page, 'Done').click();
  await expect.poll(() => listWidgetLabels(page)).toEqual(expectedLabels);

  await app.launch();

  await expect.poll(() => listWidgetLabels(page)).toEqual(expectedLabels);
});

test('check 4: Temperature warns at 55 °C and is critical at 72 °C', async ({ page, terminal }) => {
  terminal.setControls({ temperatureC: 55 });
  await connectTerminal(page);
  await expect(getWidgets(page, 'Temperature: 55.0 °C, Warning')).toBeVisible();

  terminal.setControls({ temperatureC: 72 });

  await pollUntilVisible(page, getWidgets(page, 'Temperature: 72.0 °C, Critical'));
});

test('the Offline chip opens its reason and the next thing to try', async ({ page, terminal }) => {
  terminal.setControls({ serviceFault: 'notActivated' });
  await connectTerminal(page);
  await expect(getServiceChip(page)).toHaveAccessibleName('Offline');

  await getServiceChip(page).click();

  await expect(page.getByRole('dialog', { name: 'Service not registered' })).toContainText(
    'Ask the operator',
  );
});

test('each widget opens its detail, with a history chart', async ({ page }) => {
  await connectTerminal(page);
  for (const label of WIDGET_LABELS) {
    await getWidgets(page, `${label}:`).click();
    await expectScreen(page, label);
    await expect(page.getByRole('img', { name: /^Chart:/ })).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('a widget detail opens the collected readings in Log analysis', async ({ page }) => {
  await connectTerminal(page);
  await getWidgets(page, 'SINR:').click();

  await getButton(page, 'Analyse all readings').click();

  await expectScreen(page, 'Log analysis');
  await expect(page.getByRole('img', { name: /^Chart: SINR/ }).first()).toBeVisible();
});

test('Antenna detail copies a value of the second antenna of a pair', async ({
  page,
  terminal,
}) => {
  terminal.setControls({ antennaType: 'flatDual' });
  await connectTerminal(page);
  await getButton(page, 'Antenna detail').click();

  await page.getByRole('button', { name: 'UT12345679' }).click();

  await expect(getVisibleText(page, 'Serial number copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('UT12345679');
});

test('values missing from a partial reply show as unknown', async ({ page, terminal }) => {
  await connectTerminal(page);

  terminal.setControls({ responseFault: 'partial' });

  await pollUntilVisible(page, getWidgets(page, 'Temperature: Unknown, Not reported'));
});

test('malformed replies keep the last values, with their age', async ({ page, terminal }) => {
  await connectTerminal(page);

  terminal.setControls({ responseFault: 'malformed' });

  await pollUntilVisible(page, page.getByRole('alertdialog'));
  await getButton(page, 'Keep working').click();
  await expect(getWidgets(page, 'Temperature')).toHaveAccessibleName(/38\.0 °C, .* ago$/);
});

test('a dismissed migration notice stays dismissed', async ({ app, page }) => {
  const notice = getVisibleText(page, 'This version is being replaced').first();
  await app.setDevice({ hasMigrationNotice: true });
  await app.launch();
  await expect(notice).toBeVisible();
  await getButton(page, 'Dismiss').click();
  await expect(notice).toBeHidden();

  await app.launch();

  await expectScreen(page, 'No terminal connected');
  await expect(notice).toBeHidden();
});
