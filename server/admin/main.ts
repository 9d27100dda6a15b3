import { parseArgs } from 'node:util';
import { addUser, newUserSchema } from '@/server/accounts/add-user';
import { createOrg } from '@/server/accounts/create-org';
import { readPassword } from '@/server/admin/read-password';
import { openDatabase, type Database } from '@/server/database/connection';
import { migrateDatabase } from '@/server/database/migrate';
import { exitWithError } from '@/server/exit-with-error';
import { parseInput } from '@/server/http/parse-input';
import { readDatabaseUrl } from '@/server/settings';
import { resetEpochs } from '@/server/sync/org-clock';

const USAGE = `Usage: npm run admin -- <command>

  create-org --name NAME
      Creates an org with the built-in form templates.
  add-user --org ID --email EMAIL --name NAME --role ROLE [--unauthorized]
      Reads the password from standard input. ROLE: surveyor, installer, coordinator or admin.
  mark-restored
      After a restore from a disk snapshot, makes every phone sync everything again.`;

type Command = (database: Database, args: string[]) => Promise<object>;

const STRING_OPTION = { type: 'string', default: '' } as const;

const runCreateOrg: Command = async (database, args) => {
  const { values } = parseArgs({ args, options: { name: STRING_OPTION } });
  const { id } = await createOrg(database, values.name);
  return { id };
};

const runAddUser: Command = async (database, args) => {
  const { values } = parseArgs({
    args,
    options: {
      org: STRING_OPTION,
      email: STRING_OPTION,
      name: STRING_OPTION,
      role: STRING_OPTION,
      unauthorized: { type: 'boolean' },
    },
  });
  const fields = parseInput(newUserSchema, {
    ...values,
    orgId: values.org,
    authorized: !values.unauthorized,
  });
  const { id } = await addUser(database, { ...fields, password: await readPassword() });
  return { id };
};

const COMMANDS = new Map<string, Command>([
  ['create-org', runCreateOrg],
  ['add-user', runAddUser],
  ['mark-restored', async (database) => ({ orgCount: await resetEpochs(database) })],
]);

async function runCommand([name = '', ...args]: string[]): Promise<void> {
  if ([name, ...args].includes('--help')) {
    console.log(USAGE);
    return;
  }
  const command = COMMANDS.get(name);
  if (!command) {
    throw new Error(USAGE);
  }
  const databaseUrl = readDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl, 1);
  try {
    console.log(JSON.stringify(await command(database, args)));
  } finally {
    await database.$client.end();
  }
}

runCommand(process.argv.slice(2)).catch(exitWithError);
