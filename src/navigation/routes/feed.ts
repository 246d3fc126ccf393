/** The routes for reading posts. */
export const feedRoutes = {};
