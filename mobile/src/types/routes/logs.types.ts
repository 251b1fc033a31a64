export type LogsParams = {
  Logs: undefined;
};
