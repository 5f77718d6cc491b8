import { UserFacingError } from '../utils/errors';

const SERVICE_ERROR_MESSAGES = {
  offline: "You're offline",
  keyRejected: 'Key rejected — check Settings.',
  rateLimited: 'Rate limited, try later.',
  timeout: 'Service slow, try again.',
  missingKey: 'This needs your own key. Add one in Settings.',
  noCredit: 'This key is out of credit. Check billing with your provider.',
  forbidden: 'This key isn’t allowed to do that. Check it with your provider.',
  notFound:
    'Nothing was found at this server address. Check it, including any ending like /v1.',
  modelNotFound: 'The server doesn’t have this model. Check it in Settings.',
  badRequest:
    'The server turned down the request. Check the model and other details in Settings.',
  redirected: 'This server has moved. Enter its new address in Settings.',
  serverError: 'The service is having trouble. Try again in a moment.',
  connectionFailed:
    'Couldn’t reach the server, or it hung up. Check that it’s running and that the address is right.',
  htmlPage:
    'The server sent a web page instead of an answer. Check the address, or sign in to this network.',
  emptyReply: 'The service sent an empty answer. Try again.',
  incompleteReply: 'The answer was cut off. Try again.',
  invalidReply:
    'The server’s answer couldn’t be read. Check that the address is for a compatible service.',
  refused: 'The model declined to explain this quote.',
  unplayableAudio: 'The service sent audio that can’t be played.',
  cancelled: 'Canceled.',
} as const;

export type ServiceErrorKind = keyof typeof SERVICE_ERROR_MESSAGES;

/**
 * A failed call to an outside service. It has no `cause` and no server text, because the request
 * configuration holds the key and some servers repeat the key in their errors.
 */
export class ServiceError extends UserFacingError {
  readonly kind: ServiceErrorKind;

  constructor(kind: ServiceErrorKind) {
    super(SERVICE_ERROR_MESSAGES[kind]);
    this.kind = kind;
  }
}

export function isServiceError(
  error: unknown,
  ...kinds: ServiceErrorKind[]
): boolean {
  return error instanceof ServiceError && kinds.includes(error.kind);
}
