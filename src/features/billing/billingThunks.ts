import {
  BillingError,
  type BillingErrorCode,
  type Entitlement,
  type Product,
  type PurchaseOutcome,
} from '../../shared/services/Billing';
import type { Logger } from '../../shared/services/Logger';
import {
  type AppDispatch,
  type AppThunk,
  dataChanged,
  type RootState,
} from '../../shared/store/thunk';
import { writeEntitlement } from './entitlementRepository';
import {
  requestAnswered,
  requestIssued,
  selectEntitlementRequests,
} from './entitlementRequestSlice';

/** `saveFailed`: the store granted Plus, but the database did not record it. */
export type PurchaseResult = PurchaseOutcome | BillingErrorCode | 'saveFailed';

export type RestoreResult = 'restored' | 'nothingToRestore' | BillingErrorCode | 'saveFailed';

export type ProductsResult = { products: Product[] } | { errorCode: BillingErrorCode };

/** Logs only an unknown error: the other codes are expected states. */
function handleBillingError(logger: Logger, operation: string, error: unknown): BillingErrorCode {
  const code = error instanceof BillingError ? error.code : 'unknown';
  if (code === 'unknown') {
    logger.logError(operation, error);
  }
  return code;
}

function issueRequestId() {
  return (dispatch: AppDispatch, getState: () => RootState): number => {
    dispatch(requestIssued());
    return selectEntitlementRequests(getState()).lastIssuedId;
  };
}

/** Discards `entitlement` when a request after `requestId` has been answered. */
function storeEntitlement(entitlement: Entitlement, requestId: number): AppThunk {
  return async (dispatch, getState, { database }) => {
    if (requestId < selectEntitlementRequests(getState()).lastAnsweredId) {
      return;
    }
    dispatch(requestAnswered(requestId));
    if (await database.transaction(tx => writeEntitlement(tx, entitlement))) {
      dispatch(dataChanged());
    }
  };
}

/**
 * Stores the result of a purchase or a restore, and resolves false when the write fails. Its id is
 * issued at the end, so that it supersedes a check that began while the store's dialog was open.
 */
function storeTransactionResult(entitlement: Entitlement): AppThunk<boolean> {
  return async (dispatch, _getState, { logger }) => {
    try {
      await dispatch(storeEntitlement(entitlement, dispatch(issueRequestId())));
      return true;
    } catch (error) {
      logger.logError('store entitlement', error);
      return false;
    }
  };
}

/** A failed check keeps the stored value. */
export function checkEntitlement(): AppThunk {
  return async (dispatch, _getState, { billing, logger }) => {
    const requestId = dispatch(issueRequestId());
    const entitlement = await billing.entitlement().catch(error => {
      handleBillingError(logger, 'check entitlement', error);
    });
    if (entitlement) {
      await dispatch(storeEntitlement(entitlement, requestId));
    }
  };
}

export function loadProducts(): AppThunk<ProductsResult> {
  return (_dispatch, _getState, { billing, logger }) =>
    billing.getProducts().then(
      products => ({ products }),
      error => ({ errorCode: handleBillingError(logger, 'load products', error) }),
    );
}

export function purchaseProduct(productId: string): AppThunk<PurchaseResult> {
  return async (dispatch, _getState, { billing, clock, logger }) => {
    const outcome = await billing
      .purchase(productId)
      .catch(error => handleBillingError(logger, 'purchase', error));
    if (outcome !== 'purchased') {
      return outcome;
    }
    const entitlement = { plus: true, checkedAt: clock.getNow() };
    return (await dispatch(storeTransactionResult(entitlement))) ? 'purchased' : 'saveFailed';
  };
}

export function restorePurchase(): AppThunk<RestoreResult> {
  return async (dispatch, _getState, { billing, logger }) => {
    let entitlement: Entitlement;
    try {
      entitlement = await billing.restore();
    } catch (error) {
      return handleBillingError(logger, 'restore purchase', error);
    }
    const isStored = await dispatch(storeTransactionResult(entitlement));
    if (!entitlement.plus) {
      return 'nothingToRestore';
    }
    return isStored ? 'restored' : 'saveFailed';
  };
}
