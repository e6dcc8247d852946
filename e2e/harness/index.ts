export { expect } from '@playwright/test';
export {
  createStudent,
  createTeacher,
  generateCredentials,
  type Account,
  type Credentials,
} from './accounts';
export { queryDatabase } from './api';
export { capture } from './capture';
export type { Device } from './device';
export { test, type OpenDevice } from './fixtures';
export { failRequests, holdRequests } from './requests';
export type { Translate } from './translations';
