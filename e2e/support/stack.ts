/** Passes the addresses of the running stack from the global setup to the test workers. */
export interface Stack {
  apiUrl: string;
  previewUrl: string;
  stateDirectory: string;
  serverEnvironment: Record<string, string>;
}

export function publishStack(stack: Stack) {
  process.env.E2E_STACK = JSON.stringify(stack);
}

export function getStack(): Stack {
  return JSON.parse(process.env.E2E_STACK!);
}
