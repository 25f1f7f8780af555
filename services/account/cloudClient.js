// Firestore Lite: plain requests with no cache and no write queue, as the backup has its own.
import {
  Timestamp,
  collection,
  connectFirestoreEmulator,
  doc,
  documentId,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  startAfter,
  updateDoc,
} from "firebase/firestore/lite";
import { connectFunctionsEmulator, getFunctions, httpsCallable } from "firebase/functions";

const PAGE_SIZE = 300;

const mapFields = (record, convert) =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, convert(value, name)]));

// A datetime is an ISO string in the app and a timestamp in Firestore.
const toStored = (value, name) => (name.endsWith("At") && value ? new Date(value) : value);
const fromStored = (value) => (value instanceof Timestamp ? value.toDate().toISOString() : value);

export function connectCloud(app, emulator) {
  const database = getFirestore(app);
  const functions = getFunctions(app);
  if (emulator) {
    connectFirestoreEmulator(database, emulator.host, emulator.firestorePort);
    connectFunctionsEmulator(functions, emulator.host, emulator.functionsPort);
  }
  // A failed request rejects. Firestore would also log it, with the journal names that it held.
  setLogLevel("silent");

  return {
    call: async (name, data) => (await httpsCallable(functions, name)(data)).data,

    async saveProfile(userId, profile) {
      const place = doc(database, "users", userId);
      const first = (await getDoc(place)).get("createdAt") ? {} : { createdAt: serverTimestamp() };
      await setDoc(place, { ...profile, ...first }, { merge: true });
    },

    putRecord: (userId, kind, { id, ...fields }) =>
      setDoc(doc(database, "users", userId, kind, id), mapFields(fields, toStored)),

    async markDeleted(userId, kind, id, isDeleted) {
      const place = doc(database, "users", userId, kind, id);
      const record = await getDoc(place);
      if (record.exists() && Boolean(record.get("deletedAt")) !== isDeleted) {
        await updateDoc(place, { deletedAt: isDeleted ? serverTimestamp() : null });
      }
      return record.exists();
    },

    async listRecords(userId, kind) {
      const all = collection(database, "users", userId, kind);
      const firstPage = query(all, orderBy(documentId()), limit(PAGE_SIZE));
      const records = [];
      for (let page = firstPage; page;) {
        const { docs } = await getDocs(page);
        records.push(...docs.map((one) => ({ id: one.id, ...mapFields(one.data(), fromStored) })));
        page = docs.length === PAGE_SIZE && query(firstPage, startAfter(docs.at(-1)));
      }
      return records;
    },
  };
}
