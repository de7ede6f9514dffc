import type { HttpHeaders, HttpReply } from '../../../ports/Network';
import { UserError, userMessage } from '../../common/errors';

/** A request that is turned down, with the status that says so. */
export class Refusal extends UserError {
  constructor(
    readonly status: number,
    message: string,
    readonly headers: HttpHeaders = {},
  ) {
    super(message);
  }
}

export function jsonReply(
  value: unknown,
  status = 200,
  headers: HttpHeaders = {},
): HttpReply {
  return {
    status,
    headers: { 'content-type': 'application/json; charset=utf-8', ...headers },
    body: JSON.stringify(value),
  };
}

export function failureReply(failure: unknown): HttpReply {
  const body = { error: userMessage(failure) };

  return failure instanceof Refusal
    ? jsonReply(body, failure.status, failure.headers)
    : jsonReply(body, 500);
}

export function emptyReply(status = 200): HttpReply {
  return { status, headers: {}, body: '' };
}
