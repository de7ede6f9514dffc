import { ErrorCode } from 'react-native-iap';
import { Cancelled, OfflineError, UserError } from '../../core/common/errors';
import { t } from '../../i18n';
import type { PurchaseOutcome } from '../../ports/Billing';

function codeOf(error: unknown): ErrorCode | undefined {
  return (error as { code?: ErrorCode } | null)?.code;
}

/** The stores report these ordinary endings of a purchase as errors. */
export function outcomeOf(error: unknown): PurchaseOutcome {
  switch (codeOf(error)) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return 'pending';
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return 'purchased';
    default:
      throw error;
  }
}

export function explainStoreError(error: unknown): Error {
  if (error instanceof UserError) {
    return error;
  }

  switch (codeOf(error)) {
    case ErrorCode.UserCancelled:
      return new Cancelled();
    case ErrorCode.ConnectionClosed:
    case ErrorCode.NetworkError:
    case ErrorCode.RemoteError:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ServiceError:
    case ErrorCode.ServiceTimeout:
      return new OfflineError();
    case ErrorCode.ItemUnavailable:
    case ErrorCode.QueryProduct:
    case ErrorCode.SkuNotFound:
      return new UserError(t('plans.store.notSold'));
    case ErrorCode.PurchaseError:
    case ErrorCode.TransactionValidationFailed:
    case ErrorCode.UserError:
      return new UserError(t('plans.store.refused'));
    default:
      return new UserError(t('plans.store.unavailable'));
  }
}
