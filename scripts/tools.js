// Node runs these directly, which needs no shell and so works alike on Windows.
export const NG = 'node_modules/@angular/cli/bin/ng.js';
export const TSX = 'node_modules/tsx/dist/cli.mjs';
