export const options = {};

export const run = async ({ book, journalId }) => ({ entries: await book.entries(journalId) });
