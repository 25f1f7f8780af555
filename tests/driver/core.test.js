import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import * as add from "../../tools/driver/commands/add.js";
import { runDriver } from "../support/driver.js";
import { inspect, newPlace, openFaulty } from "../support/faultyDiary.js";
import { ffprobe, makeLibrary, scratchFolder } from "../support/videos.js";

test("add keeps a window and list shows it, also from two drivers at once", async () => {
  const name = "يوم 100% #1.MP4";
  const file = path.join(await makeLibrary({ [name]: {} }), name);
  const data = path.join(scratchFolder(), "new folder");
  const adding = (day, ...more) =>
    runDriver([
      "add",
      "--data",
      data,
      "--file",
      file,
      "--day",
      day,
      "--duration-ms",
      1500,
      ...more,
    ]);
  const [late, early] = await Promise.all([
    adding("2025-03-05", "--start-ms", 2500),
    adding("2025-03-04", "--start-ms", 500, "--rotation", 90, "--crop", "0,0.5,1,0.5"),
  ]);

  const { exitCode, entries } = await runDriver(["list", "--data", data]);
  assert.equal(exitCode, 0);
  assert.deepEqual(entries, [...early.entries, ...late.entries]);
  assert.deepEqual(
    entries.map(({ startMs }) => startMs),
    [500, 1500],
    "a window slides at the end",
  );
  const [{ sourceName, origin, localClipPath, thumbnailPath }] = entries;
  assert.deepEqual([sourceName, origin], [name, "manual"]);
  assert.equal(Number((await ffprobe(path.join(data, localClipPath))).format.duration), 1.5);
  const { width, height } = (await ffprobe(path.join(data, thumbnailPath))).video;
  assert.deepEqual([width, height], [180, 160]);

  assert.deepEqual(await adding("2025-03-04", "--start-ms", 0), {
    exitCode: 1,
    error: "dayFilled",
    message: "2025-03-04 already has a clip. Add --replace to replace it.",
  });
});

test("a bad command line gets a message that names the cause, and exit code 1", async () => {
  const data = scratchFolder();
  for (const [args, message] of [
    [["../main"], /is not a command\. Usage: .*add\|.*list/],
    [["list"], /^--data is missing/],
    [["list", "--data", process.execPath], /^--data must be a folder/],
    [["list", "--data", data, "--fast"], /'--fast'.*takes --data, --today/],
    [["add", "--data", data, "--file", "-a.mp4", "--day", "-1"], /^--day must be .*"-1"/],
    [["list", "--data", data, "--today", "2025-02-29"], /^--today must be a real day/],
  ]) {
    const answer = await runDriver(args);
    assert.deepEqual([answer.exitCode, answer.error], [1, "badOption"]);
    assert.match(answer.message, message);
  }
});

test("add names each option that is missing or bad, and saves nothing", async () => {
  const place = await newPlace();
  const context = await openFaulty(place);
  const file = path.join(place.libraryDir, "a.mp4");
  const good = {
    file,
    day: "2025-03-04",
    "start-ms": "0",
    "duration-ms": "1000",
    rotation: "0",
    crop: "0,0,1,1",
  };
  const bad = {
    file: [undefined, ""],
    day: [undefined, "2025-3-4", "2025-02-30"],
    "start-ms": [undefined, "-1", "1.5", "", "3000"],
    "duration-ms": [undefined, "999", "2001", "1s"],
    rotation: ["45", "-90"],
    crop: ["0,0,1", "0,0,1,1,1", ",,1,1", "0.5,0,0.6,1", "0,0,0,1", "a,b,c,d"],
  };
  for (const [name, values] of Object.entries(bad)) {
    for (const value of values) {
      const expected = { code: "badOption", message: new RegExp(`^--${name} `) };
      await assert.rejects(add.run(context, { ...good, [name]: value }), expected);
    }
  }
  await assert.rejects(add.run(context, { ...good, day: "2025-07-01" }), { code: "futureDay" });
  for (const other of [`${file}.gone`, place.libraryDir]) {
    await assert.rejects(add.run(context, { ...good, file: other }), { code: "missingSource" });
  }
  fs.writeFileSync(file, "");
  await assert.rejects(add.run(context, good), { code: "emptyFile" });
  assert.deepEqual(await inspect(context, place), {});
});
