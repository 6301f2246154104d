import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Joins each subject's rules into the one file that Firestore takes. What none of them matches is denied. */
export function assembleRules(folder: string): string {
  const subjects = readdirSync(folder)
    .filter((name) => name.endsWith('.rules'))
    .map((name) => `// ${name}\n${readFileSync(path.join(folder, name), 'utf8')}`);
  return [
    "rules_version = '2';",
    'service cloud.firestore { match /databases/{database}/documents {',
    ...subjects,
    '} }\n',
  ].join('\n');
}
