export { createErrorResponse } from '../fakes/endpoints';
export { renderApp } from './renderApp';
