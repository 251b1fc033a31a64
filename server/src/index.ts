import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { initializeAccount } from './roles/initializeAccount.handler';
