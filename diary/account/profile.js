const SENT_NOTE = "sentProfile";

/** Writes the user's email and locale to their document, unless it already holds just these. */
export async function saveProfile({ auth, book, cloud, userId }, locale) {
  const user = auth.user();
  if (user?.id !== userId) return;
  const profile = { locale, ...(user.email && { email: user.email }) };
  if ((await book.notes.get(SENT_NOTE)) === JSON.stringify(profile)) return;
  await cloud.saveProfile(userId, profile);
  await book.notes.set(SENT_NOTE, JSON.stringify(profile));
}
