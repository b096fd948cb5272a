import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { isUserNotFoundError } from '../src/accounts/deleteAccount';
import { writeEntitlement } from '../src/entitlements/entitlementRecords';
import { parseTimeOption, runCommand } from './runCommand';

const USAGE = `Usage: npm run entitlement -- grant EMAIL --project PROJECT_ID [--until ISO_TIME]
       npm run entitlement -- end EMAIL --project PROJECT_ID`;

async function findUid(email: string): Promise<string> {
  try {
    return (await getAuth().getUserByEmail(email)).uid;
  } catch (error) {
    throw isUserNotFoundError(error) ? new Error(`No account has the email "${email}"`) : error;
  }
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' }, until: { type: 'string' } },
    allowPositionals: true,
  });
  const [action, email] = positionals;
  if ((action !== 'grant' && action !== 'end') || !email || !values.project) throw new Error(USAGE);
  const expiresAt = values.until === undefined ? null : parseTimeOption('--until', values.until);
  if (expiresAt !== null && (action === 'end' || expiresAt <= Date.now())) {
    throw new Error(`--until needs "grant" and a time in the future, got "${values.until}"`);
  }

  initializeApp({ projectId: values.project });
  const active = action === 'grant';
  await writeEntitlement(await findUid(email), { active, expiresAt, source: 'operator' });
  const term = expiresAt === null ? 'with no expiry' : `until ${new Date(expiresAt).toISOString()}`;
  console.log(
    active ? `Granted ${email} an entitlement ${term}` : `Ended the entitlement of ${email}`,
  );
});
