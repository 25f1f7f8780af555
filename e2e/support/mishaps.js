// Makes the browser's services behave as only a phone's would. `names` are regular expressions
// for file names. Each mishap lasts until the page is reloaded.

/** Those files are in iCloud until they are downloaded, which needs the network. */
export const putInCloud = (page, names) =>
  page.evaluate((pattern) => {
    const { library } = globalThis.diaryServices;
    const { open } = library;
    globalThis.downloads = [];
    library.open = async (asset, options) => {
      if (pattern.test(asset.name) && !globalThis.downloads.includes(asset.name)) {
        if (!options?.download || !navigator.onLine) {
          throw Object.assign(new Error("In iCloud."), { code: "inCloud", expected: true });
        }
        globalThis.downloads.push(asset.name);
      }
      return open(asset, options);
    };
  }, names);

export const downloads = (page) => page.evaluate(() => globalThis.downloads);

/** Access is limited, and those files are hidden until the user selects more. */
export const limitAccess = (page, names) =>
  page.evaluate((pattern) => {
    const { library } = globalThis.diaryServices;
    const real = { ...library };
    let widened = false;
    library.permission = async () => (await real.permission()).replace("full", "limited");
    library.selectMore = async () => (widened = true);
    library.page = async (query) => {
      const found = await real.page(query);
      return {
        ...found,
        assets: found.assets.filter(({ name }) => widened || !pattern.test(name)),
      };
    };
  }, names);

/** Replaces a method of a service, and resolves to a function that puts the real one back. */
async function intercept(page, [service, method], { names = /.*/, code }) {
  const restore = await page.evaluateHandle(
    (given) => {
      const owner = globalThis.diaryServices[given.service];
      const real = owner[given.method];
      const restored = Promise.withResolvers();
      owner[given.method] = async (subject, ...rest) => {
        if (given.names.test(subject?.name)) {
          if (given.code)
            throw Object.assign(new Error("Failed."), { code: given.code, expected: true });
          await restored.promise;
        }
        return real(subject, ...rest);
      };
      return () => restored.resolve((owner[given.method] = real));
    },
    { service, method, names, code },
  );
  return () => restore.evaluate((undo) => undo());
}

/** A scan waits at those files, as on a slow phone, until the returned function is called. */
export const stallScan = (page, names) => intercept(page, ["video", "stills"], { names });

/** The video page dies under every job, until the returned function is called. */
export const losePage = (page) => intercept(page, ["video", "measureStills"], { code: "pageLost" });

/** Copying a second of those files fails, until the returned function is called. */
export const failSaving = (page, names) =>
  intercept(page, ["video", "keep"], { names, code: "damagedFile" });

/** No record can be read, until the returned function is called. */
export const failReading = (page) => intercept(page, ["storage", "getItem"], { code: "unknown" });

/** Saving waits, as on a slow phone, until the returned function is called. */
export const stallSaving = (page) => intercept(page, ["video", "keep"], {});

/** The next render waits, as on a slow phone, until it is stopped. */
export const stallNextRender = (page) =>
  page.evaluate(() => {
    const { video } = globalThis.diaryServices;
    const { makeFilm } = video;
    video.makeFilm = async (order) => {
      video.makeFilm = makeFilm;
      order.onProgress(0.4);
      if (!order.signal.aborted) await new Promise((resolve) => (order.signal.onabort = resolve));
      return makeFilm(order);
    };
  });

/** Answers the next call of a function as another server would. */
export const answerCall = (page, name, json, status = 200) =>
  page.route(`**/us-central1/${name}`, (route) => route.fulfill({ status, json }), { times: 1 });

/** The server refuses the next deletion of the account, as it does long after a sign-in. */
export function demandFreshSignIn(page) {
  const error = { status: "FAILED_PRECONDITION", details: { refusal: "signInAgain" } };
  return answerCall(page, "deleteAccount", { error }, 400);
}

export const setFreeBytes = (page, bytes) =>
  page.evaluate((free) => {
    globalThis.diaryServices.files.freeBytes = async () => free;
  }, bytes);

export async function setInBackground(page, hidden) {
  // An app that returns reads the tier again, which must not run into a later loss of network.
  const tierRead =
    !hidden &&
    page.waitForEvent("requestfinished", (request) => request.url().endsWith("/readTier"));
  await page.evaluate(
    (state) => {
      Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    hidden ? "hidden" : "visible",
  );
  await tierRead;
}
