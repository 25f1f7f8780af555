import { failure } from "../../utils/errors.js";

const TEMPORARY_FOLDER = "cache/tmp";

/**
 * Completes one platform's file operations into the files service.
 *
 * Paths are relative to the document folder, which moves when iOS updates an app. Those under
 * `cache/` may be cleared by the OS. Parent folders are made as needed.
 */
export function completeFiles(operations, { newId, isDiskFull }) {
  function explained(methods) {
    const explain = (method) =>
      async function (...args) {
        try {
          return await method(...args);
        } catch (error) {
          throw isDiskFull(error) ? failure("diskFull", "The storage is full.") : error;
        }
      };
    return Object.fromEntries(Object.entries(methods).map(([name, run]) => [name, explain(run)]));
  }

  return {
    ...explained({
      ...operations,
      create: async (path) => explained(await operations.create(path)),
      /** Leaves the folder itself, which another browser tab may hold open. */
      async sweep() {
        for (const { name } of await operations.list(TEMPORARY_FOLDER)) {
          await operations.remove(`${TEMPORARY_FOLDER}/${name}`);
        }
      },
    }),
    uri: operations.uri,
    temporary: (extension) => `${TEMPORARY_FOLDER}/${newId()}.${extension}`,
  };
}
