import assert from 'node:assert/strict';
import { test } from 'node:test';

import tourEngine from '../support/engineTour.js';
import { LACKS_HERMES, runOnHermes } from '../support/hermes.js';
import { ACTION_KINDS } from '../support/randomActions.js';

const SEEDS = [17, 29];

test(
    'Hermes edits, saves, reopens, imports and exports as Node does',
    { skip: LACKS_HERMES },
    async () => {
        const tour = runOnHermes(new URL('../support/engineTour.js', import.meta.url), SEEDS);
        assert.deepEqual(tour, await tourEngine(SEEDS));
        for (const { start, edited, reopened, undone } of tour.sessions) {
            assert.notEqual(edited, start);
            assert.deepEqual([reopened, undone], [edited, start]);
        }
        assert.ok(tour.sessions.some(({ exports }) => 'imported' in exports));
        const done = new Set(tour.sessions.flatMap(({ kinds }) => kinds));
        assert.deepEqual(
            ACTION_KINDS.filter((kind) => !done.has(kind)),
            ['abandon'],
        );
    },
);
