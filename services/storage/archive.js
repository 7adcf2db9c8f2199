import { countSession, NO_PROGRESS } from '../../rules/progress';
import { ANSWERS, MOCKS, progressSchema, SESSIONS } from './format';
import { pagedList } from './pagedList';

const PROGRESS = 'progress';

export const ARCHIVE_KEYS = [PROGRESS, SESSIONS.name, ANSWERS.name, MOCKS.name];

/** Where finished sessions end up. `keys` is always a fresh listing of the vault. */
export function openArchive(vault) {
  const sessions = pagedList(vault, SESSIONS);
  const answers = pagedList(vault, ANSWERS);
  const mocks = pagedList(vault, MOCKS);

  async function readProgress(keys) {
    const stored = await vault.read(PROGRESS, progressSchema);
    if (stored) return stored;
    const wasCorrupt = keys.includes(PROGRESS);
    const progress = wasCorrupt ? NO_PROGRESS : await recountAnswers(keys);
    // If this write fails, the next read simply recounts.
    if (wasCorrupt || progress !== NO_PROGRESS)
      await vault.write(PROGRESS, progress).catch(() => {});
    return progress;
  }

  // Progress is written before answers, so answers alone mean that iOS forgot the progress key.
  async function recountAnswers(keys) {
    let progress = NO_PROGRESS;
    for (const page of answers.pagesIn(keys)) {
      progress = (await answers.readPage(page)).reduce(countSession, progress);
    }
    return progress;
  }

  return {
    readProgress,
    readLastMock: mocks.last,
    mockPagesIn: mocks.pagesIn,
    readMockPage: mocks.readPage,
    eraseSessions: sessions.erase,

    /** A mock that was listed while it waited in the journal does not know its page. */
    async findMockSession(keys, { id, answersPage }) {
      for (const page of answersPage ? [answersPage] : answers.pagesIn(keys).reverse()) {
        const session = await answers.find(page, id);
        if (session) return session;
      }
      return null;
    },

    /** Each step recognises its own work, so filing that was cut short is simply done again. */
    async file(keys, session) {
      const progress = countSession(await readProgress(keys), session);
      await vault.write(PROGRESS, progress);
      await sessions.append(keys, SESSIONS.pack(session));
      const answersPage = await answers.append(keys, ANSWERS.pack(session));
      if (session.kind === 'mock') await mocks.append(keys, MOCKS.pack(session, answersPage));
      return progress;
    },
  };
}
