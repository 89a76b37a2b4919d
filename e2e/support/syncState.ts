import type { AppDriver } from './AppDriver';

/** Leaves the database as a sync and a sign-out would have. The next launch reads it. */
export async function markAsSynced(app: AppDriver) {
  await app.page.evaluate(() => {
    window.folga.services
      .getDatabase()
      .run("INSERT INTO sync_state (user_id, epoch) VALUES ('tester', 'epoch')");
  });
}
