/** SQLSTATE classes: connection exception, insufficient resources and operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)\w{3}$/;
const NETWORK_CODE_PATTERN = /^E(CONN\w+|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|PIPE|TIMEDOUT)$/;
/** The driver's own connection errors have no code. */
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|when trying to connect$|is not queryable$/;

/** True when a query failed because PostgreSQL is unreachable, overloaded or shutting down. */
export function isDatabaseOutage({ code = '', message }: NodeJS.ErrnoException): boolean {
  return (
    OUTAGE_SQLSTATE_PATTERN.test(code) ||
    NETWORK_CODE_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}
