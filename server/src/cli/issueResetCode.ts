import pg from 'pg';
import { systemClock } from '../clock.ts';
import { parseConfig } from '../config.ts';
import { createDatabase } from '../db/database.ts';
import { issueOperatorResetCode } from '../modules/accounts/resetCodes.ts';
import { emailSchema } from '../modules/accounts/schemas.ts';

const { data: email } = emailSchema.safeParse(process.argv[2]);
if (!email) {
  console.error('Usage: npm run reset-code -- <email>');
  process.exit(2);
}

const pool = new pg.Pool({
  connectionString: parseConfig(process.env).databaseUrl,
});
const code = await issueOperatorResetCode(
  createDatabase(pool),
  systemClock.now(),
  email,
);
await pool.end();
if (!code) {
  console.error(`No account has the email ${email}.`);
  process.exit(1);
}
console.log(
  `${code.resetCode} (valid once, until ${code.expiresAt?.toISOString()})`,
);
