/** Entry i takes `user_version` from i to i + 1. Append only: users' databases have run the others. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE preferences (
     key TEXT PRIMARY KEY,
     value TEXT NOT NULL
   );
   CREATE TABLE studies (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     method TEXT NOT NULL,
     state TEXT NOT NULL,
     target_panelists INTEGER NOT NULL,
     created_at TEXT NOT NULL,
     body TEXT NOT NULL
   );
   CREATE TABLE sessions (
     study_id TEXT NOT NULL REFERENCES studies (id) ON DELETE CASCADE,
     id TEXT NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (study_id, id)
   );
   CREATE TABLE responses (
     study_id TEXT NOT NULL REFERENCES studies (id) ON DELETE CASCADE,
     id TEXT NOT NULL,
     session_id TEXT NOT NULL,
     excluded INTEGER NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (study_id, id),
     FOREIGN KEY (study_id, session_id) REFERENCES sessions (study_id, id) ON DELETE CASCADE
   );
   CREATE INDEX responses_counted ON responses (study_id, excluded)`,
];
