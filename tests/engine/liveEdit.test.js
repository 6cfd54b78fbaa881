import assert from 'node:assert/strict';
import { test } from 'node:test';

import { beginLiveEdit } from '../../engine/history/liveEdit.js';
import { SLICE_MS } from '../../engine/jobs.js';
import { blockCount } from '../../engine/project/bounds.js';
import { Refusal } from '../../engine/Refusal.js';
import { placing } from '../../engine/sculpt/place.js';
import { contentsOf, openLoneBlock } from '../support/projects.js';
import { cellBox, place } from '../support/pushes.js';

/** A live edit whose step n adds n blocks, a chunk apart, and which refuses more than 5. */
function openLive({ isSlow = false } = {}) {
    const model = openLoneBlock();
    const refusals = [];
    const heard = [];
    model.document.subscribe((event) =>
        heard.push([event.type, (event.patch ?? event).chunks.length]),
    );
    function* command(edit, step) {
        for (let n = 1; n <= step; n++) {
            if (n > 5) throw new Refusal('tooMany');
            yield* placing(edit, model.objectId, cellBox([32 * n, 0, 0]), model.grey);
            for (const end = Date.now() + SLICE_MS; isSlow && Date.now() <= end;);
        }
    }
    const onRefusal = ({ code }) => refusals.push(code);
    const live = beginLiveEdit(model.document, 'test', command, { start: 0, onRefusal });
    return { ...model, live, refusals, heard, added: () => blockCount(model.project) - 1 };
}

test('each step replaces the last, is announced with what it undid, and commits as one', async () => {
    const { live, document, heard, added } = openLive();
    await live.show(3);
    assert.equal(added(), 3);
    await live.show(1);
    assert.equal(await live.commit(), true);
    assert.deepEqual(heard, [
        ['draft', 3],
        ['draft', 4],
        ['edit', 1],
    ]);
    assert.deepEqual([added(), document.history.cursor], [1, 1]);
    document.undo();
    assert.equal(added(), 0);
});

test('a refused step leaves the last good one, and a return to the start leaves no undo step', async () => {
    const { live, document, refusals, added } = openLive();
    await live.show(2);
    await live.show(9);
    assert.deepEqual([added(), refusals], [2, ['tooMany']]);
    await live.show(0);
    assert.equal(await live.commit(), false);
    assert.deepEqual([added(), document.history.cursor], [0, 0]);
});

test('cancel, undo and another edit take back a step that is half made', async () => {
    for (const interrupt of [
        ({ live }) => live.cancel(),
        ({ document }) => document.undo(),
        ({ document }) => document.flush(),
    ]) {
        const model = openLive({ isSlow: true });
        const before = contentsOf(model.project);
        await model.live.show(2);
        const shown = model.live.show(4);
        interrupt(model);
        await shown;
        assert.deepEqual(contentsOf(model.project), before);
        assert.equal(model.document.openEdit(), null);
    }
});

test('once committed, a slow step is finished for an edit that cannot wait', async () => {
    const model = openLive({ isSlow: true });
    model.live.show(2);
    model.live.show(4);
    const committed = model.live.commit();
    place(model, cellBox([0, 1, 0]));
    assert.deepEqual([model.added(), model.document.history.cursor], [5, 2]);
    assert.equal(await committed, true);
});
