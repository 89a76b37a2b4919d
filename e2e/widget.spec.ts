import { deleteCommitment } from './support/editor';
import { expect, test } from './support/test';

test('acceptance 12: a deleted commitment leaves the Timeline, the Dashboard and the widget', async ({
  app,
  page,
}) => {
  const getWidgetContent = () => page.evaluate(() => window.folga.services.widget.content);
  await app.openApp({ fixture: 'household' });
  await expect
    .poll(getWidgetContent)
    .toMatchObject({ detail: 'R$5,062.38', nextDue: { name: 'Health plan' } });
  for (const tab of ['index', 'timeline'] as const) {
    await app.openTab(tab);
    await expect(app.getText('Health plan').first()).toBeVisible();
  }

  await deleteCommitment(app, 'Health plan');

  await expect
    .poll(getWidgetContent)
    .toMatchObject({ detail: 'R$4,542.38', nextDue: { name: 'Car financing' } });
  for (const tab of ['index', 'timeline'] as const) {
    await app.openTab(tab);
    await expect(app.getText('Car financing').first()).toBeVisible();
    await expect(app.getText('Health plan')).toHaveCount(0);
  }
});
