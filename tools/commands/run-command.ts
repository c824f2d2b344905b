/** Runs a command-line tool on its arguments. A failure prints its message and exits with 1. */
export function runCommand(main: (args: string[]) => Promise<unknown>): void {
  main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
    // A host name whose every address refuses gives an AggregateError with only a code.
    console.error(error.message || error.code);
    process.exit(1);
  });
}
