import { mkdirSync, writeFileSync } from 'node:fs';
import { QUERY_SHAPES, UNINDEXED } from './declared';
import { indexFileOf } from './indexes';
import { assembleRules } from './rules';

mkdirSync('dist', { recursive: true });
writeFileSync('dist/firestore.rules', assembleRules('rules'));
writeFileSync('dist/firestore.indexes.json', JSON.stringify(indexFileOf(QUERY_SHAPES, UNINDEXED), null, 2));
