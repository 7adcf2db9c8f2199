import { fileURLToPath } from 'node:url';

/** Lets pages import this repository's files from under `/source/`. */
export function serveSource(context, url) {
  return context.route(`${url}source/**`, (route) => {
    const file = new URL(route.request().url().replace(`${url}source`, '..'), import.meta.url);
    return route.fulfill({ path: fileURLToPath(file), contentType: 'text/javascript' });
  });
}

/** The functions of a module in `inPage/`. Each call runs in the page, and resolves to its result. */
export function inPage(page, moduleName) {
  const call = (name, args) =>
    page.evaluate(
      async ([path, name, args]) => (await import(path))[name](...args),
      [`/source/e2e/inPage/${moduleName}.mjs`, name, args],
    );
  return new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...args) =>
          call(name, args),
    },
  );
}
