import { failure } from "../utils/errors.js";

/** Below this the OS starts to purge caches and refuse writes, so no long job starts. */
const LEAST_FREE_BYTES = 500_000_000;

const megabytes = (bytes) => `${Math.round(bytes / 1e6)} MB`;

/** Refuses a job before it starts if the phone is low on storage or the job would not fit. */
export async function requireSpace({ files }, estimatedBytes) {
  const freeBytes = await files.freeBytes();
  const neededBytes = Math.max(LEAST_FREE_BYTES, estimatedBytes);
  if (freeBytes === null || freeBytes >= neededBytes) return;
  throw failure(
    "lowStorage",
    `Not enough storage: ${megabytes(neededBytes)} needed, ${megabytes(freeBytes)} free.`,
    { freeBytes, neededBytes },
  );
}
