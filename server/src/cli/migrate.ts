import { parseConfig } from '../config.ts';
import { migrateDatabase } from '../db/migrate.ts';

await migrateDatabase(parseConfig(process.env).databaseUrl);
console.log('The database is up to date.');
