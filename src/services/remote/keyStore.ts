import { z } from 'zod';
import { isSameOrigin } from '../../api/serverAddress';
import type { SecureStore } from '../../platform/storage';
import type { ServiceKind } from '../../types/remote';
import { UserFacingError } from '../../utils/errors';

/** The origin is stored with the key, so that no database state can redirect the key elsewhere. */
const keyEntrySchema = z.object({ origin: z.string(), key: z.string() });

export class KeystoreError extends UserFacingError {
  constructor() {
    super(
      'Couldn’t open this phone’s secure storage. Try again, or enter the key again in Settings.',
    );
  }
}

/** Returns the key of `service` if it was saved for the origin of `address`, and otherwise null. */
export async function readKey(
  secureStore: SecureStore,
  service: ServiceKind,
  address: string,
): Promise<string | null> {
  const secret = await accessKeystore(() =>
    secureStore.getSecret(getSecretName(service)),
  );
  if (secret === null) {
    return null;
  }
  const entry = keyEntrySchema.parse(JSON.parse(secret));
  return isSameOrigin(entry.origin, address) ? entry.key : null;
}

export function writeKey(
  secureStore: SecureStore,
  service: ServiceKind,
  address: string,
  key: string,
): Promise<void> {
  const secret = JSON.stringify({ origin: new URL(address).origin, key });
  return accessKeystore(() =>
    secureStore.setSecret(getSecretName(service), secret),
  );
}

export function deleteKey(
  secureStore: SecureStore,
  service: ServiceKind,
): Promise<void> {
  return accessKeystore(() => secureStore.removeSecret(getSecretName(service)));
}

function getSecretName(service: ServiceKind): string {
  return `${service}Key`;
}

async function accessKeystore<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch {
    throw new KeystoreError();
  }
}
