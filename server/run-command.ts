/** Runs a command's main function. A failure ends it with one message and status 1. */
export function runCommand(main: () => Promise<unknown>): void {
  main().catch((error: NodeJS.ErrnoException) => {
    // A host name whose every address refuses gives an AggregateError with only a code.
    console.error(error.message || error.code);
    process.exit(1);
  });
}
