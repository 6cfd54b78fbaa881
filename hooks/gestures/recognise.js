'worklet';

/*
 * Turns pointer events into actions. It runs on the UI thread, where the model cannot be read, so
 * each press is sent to the tools, whose `claim` says what a drag from there would mean.
 *
 *   event   { type: 'down' | 'move' | 'up' | 'cancel', id, x, y, time, kind, button, pressure }
 *   claim   { press, drags: 'now' | 'held' | 'never' }
 *   actions { type: 'press' | 'drag' | 'release' | 'cancel' | 'undo' | 'redo', pointer }
 *           { type: 'orbit', dx, dy } and { type: 'panZoom', dx, dy, focus, factor }
 */

export const HOLD_MS = 350;
const TAP_MS = 400;
const SLOP = { touch: 10, pen: 6, mouse: 4 };
const MOUSE_MODES = { right: 'orbit', middle: 'panZoom' };

export const IDLE = { mode: 'idle', press: 0, contacts: [], startTime: 0, peakContacts: 0 };

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

const isPastSlop = (contact) => distance(contact, contact.start) > SLOP[contact.kind];

const usesTool = ({ mode }) => mode === 'pressed' || mode === 'tool';

function centroid(contacts) {
    const mean = (read) => contacts.reduce((sum, at) => sum + read(at), 0) / contacts.length;
    const centre = { x: mean(({ x }) => x), y: mean(({ y }) => y) };
    return { ...centre, radius: mean((contact) => distance(contact, centre)) };
}

function panZoom(from, to) {
    const before = centroid(from);
    const after = centroid(to);
    return {
        type: 'panZoom',
        dx: after.x - before.x,
        dy: after.y - before.y,
        focus: { x: after.x, y: after.y },
        factor: before.radius > 0 && after.radius > 0 ? after.radius / before.radius : 1,
    };
}

function down(state, event) {
    const { id, x, y, kind } = event;
    const contact = { id, x, y, kind, start: { x, y } };
    const cancel = usesTool(state) ? [{ type: 'cancel' }] : [];
    // A hand resting on the glass neither blocks the stylus nor interrupts it.
    if (state.contacts.length === 0 || kind === 'pen') {
        const mode = MOUSE_MODES[event.button] ?? 'pressed';
        const press = state.press + 1;
        return {
            state: { mode, press, contacts: [contact], startTime: event.time, peakContacts: 1 },
            actions: [...cancel, { type: 'press', pointer: event, press }],
        };
    }
    if (kind !== 'touch' || state.contacts[0].kind !== 'touch') return { state, actions: [] };
    const contacts = [...state.contacts, contact];
    const mode = state.mode === 'multiTap' || state.mode === 'pressed' ? 'multiTap' : 'panZoom';
    return {
        state: {
            ...state,
            mode,
            contacts,
            peakContacts: Math.max(state.peakContacts, contacts.length),
        },
        actions: cancel,
    };
}

function dragMode(state, event, claim) {
    const held = claim.drags === 'held' && event.time - state.startTime >= HOLD_MS;
    return claim.drags === 'now' || held ? 'tool' : 'orbit';
}

function move(state, event, claim) {
    const { id, x, y } = event;
    const contacts = state.contacts.map((at) => (at.id === id ? { ...at, x, y } : at));
    const moved = contacts.some(isPastSlop);
    const answered = claim.press === state.press;
    const actions = [];
    let { mode, contacts: from } = state;
    if (moved && (mode === 'multiTap' || (mode === 'pressed' && answered))) {
        mode = mode === 'multiTap' ? 'panZoom' : dragMode(state, event, claim);
        from = contacts.map(({ start }) => start);
        if (mode === 'orbit') actions.push({ type: 'cancel' });
    }
    if (mode === 'orbit') actions.push({ type: 'orbit', dx: x - from[0].x, dy: y - from[0].y });
    else if (mode === 'panZoom') actions.push(panZoom(from, contacts));
    // Small moves count for a tool that drags at once, so they are sent before the mode is known.
    else if (mode !== 'multiTap') actions.push({ type: 'drag', pointer: event, mode });
    return { state: { ...state, mode, contacts }, actions };
}

function up(state, event) {
    const contacts = state.contacts.filter(({ id }) => id !== event.id);
    if (contacts.length > 0) return { state: { ...state, contacts }, actions: [] };
    const actions = [];
    if (usesTool(state)) {
        const moved = isPastSlop({ ...state.contacts[0], x: event.x, y: event.y });
        actions.push({ type: 'release', pointer: event, mode: state.mode, moved });
    } else if (
        state.mode === 'multiTap' &&
        event.time - state.startTime <= TAP_MS &&
        state.peakContacts <= 3
    ) {
        actions.push({ type: state.peakContacts === 2 ? 'undo' : 'redo' });
    }
    return { state: { ...IDLE, press: state.press }, actions };
}

export function recognise(state, event, claim) {
    if (event.type === 'down') return down(state, event);
    if (!state.contacts.some(({ id }) => id === event.id)) return { state, actions: [] };
    if (event.type === 'move') return move(state, event, claim);
    if (event.type === 'up') return up(state, event);
    return {
        state: { ...IDLE, press: state.press },
        actions: usesTool(state) ? [{ type: 'cancel' }] : [],
    };
}
