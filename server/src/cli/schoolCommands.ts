import { DEFAULT_LANGUAGE } from '@bellpack/domain/localization/localizedText';
import { createErrorMap } from '@bellpack/domain/localization/validationMessages';
import { emailSchema, nameSchema } from '@bellpack/domain/models/primitives';
import { timezoneSchema } from '@bellpack/domain/time/timezone';
import { type Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { addAdmin } from '../services/schools/addAdmin';
import { createSchool } from '../services/schools/createSchool';
import { runCommand, runSchoolCommand } from './runCommand';

interface CreateSchoolOptions {
  name: string;
  timezone: string;
  country: string;
  region?: string;
  adminEmail: string;
}

function createOptionParser(schema: z.ZodType<string>): (value: string) => string {
  return (value) => {
    const result = schema.safeParse(value, { error: createErrorMap(DEFAULT_LANGUAGE) });
    if (!result.success)
      throw new InvalidArgumentError(result.error.issues.map(({ message }) => message).join('. '));
    return result.data;
  };
}

export function addSchoolCommands(program: Command): void {
  const parseEmail = createOptionParser(emailSchema);
  const parseIsoCode = createOptionParser(z.string().trim().toUpperCase());

  program
    .command('create-school')
    .description('create a school with its holidays, and queue the mail to its first admin')
    .requiredOption('--name <name>', "the school's name", createOptionParser(nameSchema))
    .requiredOption(
      '--timezone <zone>',
      'IANA name, such as America/Chicago',
      createOptionParser(timezoneSchema),
    )
    .requiredOption('--country <code>', 'ISO 3166-1 code, such as US', parseIsoCode)
    .option('--region <code>', 'state or region code for regional holidays, such as TX', parseIsoCode)
    .requiredOption('--admin-email <address>', "the first admin's address", parseEmail)
    .action(({ name, timezone, country, region, adminEmail }: CreateSchoolOptions) =>
      runCommand((context) =>
        createSchool(
          context,
          { name, timezone, countryCode: country, regionCode: region ?? null },
          adminEmail,
        ),
      ),
    );

  program
    .command('add-admin')
    .description("make an address's owner an admin of a school, and queue the mail to them")
    .requiredOption('--school-id <id>')
    .requiredOption('--email <address>', "the new admin's address", parseEmail)
    .action(({ schoolId, email }: { schoolId: string; email: string }) =>
      runSchoolCommand(schoolId, (context) => addAdmin(context, email)),
    );
}
