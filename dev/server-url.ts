/** The localStorage key under which a browser test points the exported app at its own server. */
export const SERVER_URL_KEY = 'mastline-server-url';
