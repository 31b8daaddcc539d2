import type { DevicePlatform } from '@bellpack/domain/models/device';
import type { ServiceContext } from '@bellpack/server/context';
import { getSessionExpiration } from '@bellpack/server/services/accounts/sessions';
import { sql } from 'drizzle-orm';

interface ParentDeviceOptions {
  schoolId: string;
  platform: DevicePlatform;
  deviceCount: number;
}

/** Adds `deviceCount` signed-in parents with one device each, and returns their push tokens. */
export async function seedParentDevices(
  { db, clock }: ServiceContext,
  { schoolId, platform, deviceCount }: ParentDeviceOptions,
): Promise<string[]> {
  const now = clock.getNow();
  const { rows } = await db.execute<{ push_token: string }>(sql`
    with new_users as (
      insert into users (email, display_name)
      select gen_random_uuid() || '@users.example', 'Parent ' || parent_number
      from generate_series(1, ${deviceCount}) as parent_number
      returning id
    ), new_memberships as (
      insert into memberships (user_id, school_id, roles) select id, ${schoolId}, '{parent}' from new_users
    ), new_sessions as (
      insert into sessions (user_id, token_hash, expires_at)
      select id, id::text, ${getSessionExpiration(now)} from new_users
      returning id, user_id
    )
    insert into devices (user_id, session_id, push_token, platform, language, updated_at)
    select user_id, id, encode(sha256(uuid_send(id)), 'hex'), ${platform}, 'en', ${now} from new_sessions
    returning push_token`);
  return rows.map((row) => row.push_token);
}
