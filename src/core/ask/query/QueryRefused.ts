import { UserError } from '../../common/errors';

/**
 * A query that will not be run. The message quotes nothing but the query, so
 * it is safe to hand back to the model or the peer that wrote it.
 */
export class QueryRefused extends UserError {
  override name = 'QueryRefused';
}
