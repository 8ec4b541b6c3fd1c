export { requireDatabaseServer as setup } from '../../dev/database';
