import { createScratch } from '@/dev/scratch';
import { connectDatabase } from '@/server/db/connection';
import { migrateDatabase } from '@/server/db/migrate';

/** Global setup: migrates the template database that test servers clone. Returns the teardown. */
export default async function createTemplateDatabase() {
  const template = await createScratch();
  const db = connectDatabase(template.settings.DATABASE_URL);
  await migrateDatabase(db).finally(() => db.$client.end());
  process.env.TEMPLATE_DATABASE = template.name;
  return template.remove;
}
