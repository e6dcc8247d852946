/** The preview's own files are served under this path; every other path is the API's. */
export const PREVIEW_BASE_PATH = '/preview/';
