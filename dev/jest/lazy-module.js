/** Returns a module object that calls `loadModule` when one of its exports is first read. */
function createLazyModule(loadModule) {
  let moduleExports;
  return new Proxy({}, { get: (_target, name) => (moduleExports ??= loadModule())[name] });
}

module.exports = { createLazyModule };
