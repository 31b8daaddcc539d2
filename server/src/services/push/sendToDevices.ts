import type { AppContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { devices } from '../../db/schema/devices';
import type { PushMessage, PushOutcome, PushResult } from '../../push/pushGateway';
import type { RecipientDevice } from '../devices/recipientDevices';

function logUndeliveredPushes({ logger }: AppContext, message: PushMessage, results: PushResult[]): void {
  const reasons = results.flatMap(({ outcome }) => ('reason' in outcome ? [outcome.reason] : []));
  if (reasons.length === 0) return;
  logger.warn(
    { pushType: message.data.type, deviceCount: reasons.length, reasons: [...new Set(reasons)] },
    'push not delivered',
  );
}

async function deleteUnregisteredTokens({ db }: AppContext, results: PushResult[]): Promise<void> {
  const tokens = results.filter(({ outcome }) => outcome.status === 'unregistered').map(({ token }) => token);
  if (tokens.length > 0) await db.delete(devices).where(isAnyOf(devices.pushToken, tokens));
}

/** Makes one attempt, deletes the tokens that are unregistered, and returns the outcomes by device id. */
export async function sendToDevices(
  context: AppContext,
  message: PushMessage,
  recipients: RecipientDevice[],
): Promise<Map<string, PushOutcome>> {
  const results = await context.pushGateway.send(message, recipients);
  logUndeliveredPushes(context, message, results);
  await deleteUnregisteredTokens(context, results);

  const outcomeByToken = new Map(results.map(({ token, outcome }) => [token, outcome]));
  const outcomeByDeviceId = new Map<string, PushOutcome>();
  for (const { id, token } of recipients) {
    const outcome = outcomeByToken.get(token);
    if (outcome) outcomeByDeviceId.set(id, outcome);
  }
  return outcomeByDeviceId;
}
