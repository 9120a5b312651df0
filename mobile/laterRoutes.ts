/** In a browser, the screens that the start does without are one download. */
export const routes = require.context('./app', true, /\.tsx$/);
