// Installs and builds whatever is missing.
await import('./install.js');
await import('./build.js');
