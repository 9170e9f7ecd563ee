import { useCallback, useEffect, useState } from 'react';

import {
  loadProducts,
  type ProductsResult,
  purchaseProduct,
  type PurchaseResult,
  restorePurchase,
  type RestoreResult,
} from '../../features/billing/billingThunks';
import { type AppThunk, useAppDispatch } from '../../shared/store/thunk';
import type { BillingNotice } from './billingNotice';

type StoreRequest = 'purchase' | 'restore';

/** The state of the Paywall's offer: the products, the selection and the request in progress. */
export function usePurchaseFlow() {
  const dispatch = useAppDispatch();
  const [catalog, setCatalog] = useState<ProductsResult | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const [notice, setNotice] = useState<BillingNotice | null>(null);

  const reloadProducts = useCallback(async () => {
    setCatalog(null);
    setNotice(null);
    setCatalog(await dispatch(loadProducts()));
  }, [dispatch]);

  useEffect(() => {
    reloadProducts();
  }, [reloadProducts]);

  async function runRequest(
    request: StoreRequest,
    thunk: AppThunk<PurchaseResult | RestoreResult>,
  ) {
    setActiveRequest(request);
    setNotice(null);
    const result = await dispatch(thunk);
    // After a success the buttons stay busy until the refresh replaces the offer.
    if (result !== 'purchased' && result !== 'restored') {
      setActiveRequest(null);
      setNotice(result === 'cancelled' ? null : result);
    }
  }

  const products = catalog && 'products' in catalog ? catalog.products : [];
  const loadErrorCode = catalog && 'errorCode' in catalog ? catalog.errorCode : null;
  const selectedProduct =
    products.find(({ id }) => id === selectedId) ??
    products.find(({ period }) => period === 'year') ??
    products[0];

  return {
    isLoading: catalog === null,
    products,
    loadErrorCode,
    selectedProduct,
    activeRequest,
    notice: notice ?? loadErrorCode,
    selectProduct: setSelectedId,
    reloadProducts,
    purchase: () => selectedProduct && runRequest('purchase', purchaseProduct(selectedProduct.id)),
    restore: () => runRequest('restore', restorePurchase()),
  };
}

export type PurchaseFlow = ReturnType<typeof usePurchaseFlow>;
