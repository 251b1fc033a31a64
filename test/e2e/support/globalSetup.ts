export { exportWebApp as default } from './webExport';
