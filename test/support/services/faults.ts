/** Controls how one kind of operation (reads or writes) of a service behaves. */
function createFaultInjector(operationName: string) {
  let operationCount = 0;
  let shouldFail = (_operationNumber: number) => false;
  let paused: Promise<void> | undefined;

  return {
    /** Fails every operation until `clearFaults`. */
    failAll() {
      shouldFail = () => true;
    },
    /** Fails only the Nth operation from now. The next one is 1. */
    failNth(position: number) {
      const failingNumber = operationCount + position;
      shouldFail = operationNumber => operationNumber === failingNumber;
    },
    /** Fails the Nth operation from now and all later ones, like a crash. */
    failFrom(position: number) {
      const firstFailingNumber = operationCount + position;
      shouldFail = operationNumber => operationNumber >= firstFailingNumber;
    },
    /** Lets new operations succeed. Those already paused stay paused. */
    clearFaults() {
      shouldFail = () => false;
      paused = undefined;
    },
    /** Delays operations until the returned function is called. */
    pauseAll() {
      let resume: () => void;
      paused = new Promise(resolve => {
        resume = resolve;
      });
      return () => resume();
    },
    getCount: () => operationCount,
    /** The service awaits this at the start of each operation. */
    async beginOperation() {
      operationCount += 1;
      const operationNumber = operationCount;
      await paused;
      if (shouldFail(operationNumber)) {
        throw new Error(
          `Injected failure of ${operationName} ${operationNumber}`,
        );
      }
    },
  };
}

/** Pass one result to both memory services to count their operations together. */
export function createFaults() {
  return {
    reads: createFaultInjector('read'),
    writes: createFaultInjector('write'),
  };
}
