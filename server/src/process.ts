/** Runs an entry point, and reports a failure as its message and exit status 1. */
export async function runEntryPoint(run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

export function stopOnSignal(stop: () => Promise<void>): void {
  // A promise resolves once, so a repeated signal does not start a second shutdown.
  const signalReceived = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  void signalReceived.then(stop).then(() => process.exit(0));
}
