import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreProduct = { id: string; displayPrice: string };

/** A rejection's `code` is a `BillingErrorCode`. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Resolves a `PurchaseOutcome`. */
  purchase(productId: string): Promise<string>;
  /** Resolves without an error when the user cancels the App Store sign-in. */
  syncTransactions(): Promise<void>;
  /** The products that have a verified, current transaction. */
  getEntitledProductIds(): Promise<string[]>;
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<void>;
}

/** Null on Android. */
export const NativeStoreKit = TurboModuleRegistry.get<Spec>('NativeStoreKit');
