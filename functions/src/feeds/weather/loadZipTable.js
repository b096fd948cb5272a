/**
 * Evaluates the ZIP table on first use. Its 12 MB would otherwise delay every function's cold
 * start. This module is CommonJS because Jest runs no dynamic `import()`.
 *
 * @returns {typeof import('./zipTable')}
 */
exports.loadZipTable = function loadZipTable() {
  return require('./zipTable');
};
