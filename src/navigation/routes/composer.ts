/** The routes for writing posts. */
export const composerRoutes = {};
