interface TerminalLog {
  name: string;
  modifiedAt: number;
  bytes: Buffer;
}

export function getTerminalLogs(): TerminalLog[] {
  return [];
}
