import assert from 'node:assert/strict';

/** What the monkey knows of each project: the states that it may rightly open in. */
export function createMemory() {
    const projects = new Map();
    const counts = {};

    function hear({ type, kind, id, digest, place }) {
        const state = `${digest} at step ${place}`;
        const name = type === 'edit' ? kind : type;
        counts[name] = (counts[name] ?? 0) + 1;
        if (!projects.has(id)) {
            // A duplicate is first seen with a history, so its start is not known.
            projects.set(id, { states: [state], start: place === '0/0' ? digest : null });
        }
        const known = projects.get(id);
        if (type !== 'open') return known.states.push(state);
        const allowed = known.wasCutOff ? known.states : known.states.slice(-1);
        assert.ok(allowed.includes(state), `Work is lost: opened ${state}, but left ${allowed}`);
        if (known.wasCutOff) known.states = [state];
        return (known.wasCutOff = false);
    }

    return {
        counts,
        hear,
        startOf: (id) => projects.get(id).start,
        /** From now on nothing earlier than the project's latest state will do. */
        saved: (id) => projects.get(id)?.states.splice(0, projects.get(id).states.length - 1),
        /** The app was stopped, perhaps before its last steps were written. */
        cutOff: () => projects.forEach((known) => (known.wasCutOff = true)),
    };
}
