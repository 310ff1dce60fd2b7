import type { Clock, RandomSource } from '@/core/services/deviceServices';
import type { JournalRepository } from '@/core/services/repositories';

import * as commands from './journalCommands';
import * as queries from './journalQueries';
import type { SqlDatabase } from './SqlDatabase';
import type { SqlStore } from './SqlStore';

export function createJournalRepository(store: SqlStore, clock: Clock, random: RandomSource): JournalRepository {
  function createContext(database: SqlDatabase): commands.WriteContext {
    return { database, timestamp: clock.getNow().toISOString(), createUuid: () => random.createUuid() };
  }

  function runCommand(command: (context: commands.WriteContext) => Promise<void>): Promise<void> {
    return store.write((database) => command(createContext(database)));
  }

  return {
    findEntry: (entryId) => store.read((database) => queries.findEntry(database, entryId)),
    listEntries: (query) => store.read((database) => queries.listEntries(database, query)),
    countEntries: () => store.read(queries.countEntries),
    countSymbols: ({ since, limit }) => store.read((database) => queries.countSymbols(database, since, limit)),
    findOpenSession: () => store.read(queries.findOpenSession),

    saveDream: (dream) => runCommand((context) => commands.saveDream(context, dream)),
    replaceInterpretation: (dreamId, interpretation) =>
      runCommand((context) => commands.replaceInterpretation(context, dreamId, interpretation)),
    saveNote: (note) => runCommand((context) => commands.saveNote(context, note)),
    saveQuranIstikhara: (istikhara) => runCommand((context) => commands.saveQuranIstikhara(context, istikhara)),
    saveIstikharaNotes: (entryId, notes) =>
      runCommand((context) => commands.saveIstikharaNotes(context, entryId, notes)),
    startSession: (session) => runCommand((context) => commands.startSession(context, session)),
    setCompletedSteps: (sessionId, steps) =>
      runCommand((context) => commands.setCompletedSteps(context, sessionId, steps)),
    closeSession: (sessionId) => runCommand((context) => commands.closeSession(context, sessionId)),
    deleteEntry: (entryId) => store.erase((database) => commands.deleteEntry(createContext(database), entryId)),
  };
}
