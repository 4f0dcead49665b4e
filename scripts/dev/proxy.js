// Has Angular's dev server pass sign-in and the API on to the service.
import { tsImport } from 'tsx/esm/api';

const { API_PATH } = await tsImport('../../src/rules/api-path.ts', import.meta.url);

export default { [API_PATH.source]: { target: process.env.SERVICE_URL } };
