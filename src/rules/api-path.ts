/** What the service answers itself. Every other address is a file or a screen of the app. */
export const API_PATH = /^\/(auth|me|rotations|observations)([/?]|$)/;
