export type FaultControls<Operation extends string> = {
  /** Makes the next call of `operation` reject. */
  failNext(operation: Operation, error?: Error): void;
  /** Makes every call of `operation` reject until `clearFaults`. */
  failAlways(operation: Operation, error?: Error): void;
  clearFaults(): void;
};

export function createFaultInjector<Operation extends string>() {
  const faults = new Map<Operation, { error: Error; isPersistent: boolean }>();

  function addFault(operation: Operation, isPersistent: boolean, error?: Error) {
    faults.set(operation, {
      error: error ?? new Error(`Injected failure in "${operation}"`),
      isPersistent,
    });
  }

  function throwInjectedFault(operation: Operation) {
    const fault = faults.get(operation);
    if (!fault) {
      return;
    }
    if (!fault.isPersistent) {
      faults.delete(operation);
    }
    throw fault.error;
  }

  const faultControls: FaultControls<Operation> = {
    failNext: (operation, error) => addFault(operation, false, error),
    failAlways: (operation, error) => addFault(operation, true, error),
    clearFaults: () => faults.clear(),
  };
  return { faultControls, throwInjectedFault };
}
