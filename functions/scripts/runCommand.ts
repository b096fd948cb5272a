/** Runs a command-line entry point. A failure prints its message alone and sets exit status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}

/** Returns the epoch milliseconds of the value given for the option `optionName`. */
export function parseTimeOption(optionName: string, value: string): number {
  const epochMs = Date.parse(value);
  if (!/^\d{4}-\d{2}-\d{2}/.test(value) || Number.isNaN(epochMs)) {
    throw new Error(`${optionName} must be an ISO 8601 time, got "${value}"`);
  }
  return epochMs;
}
