'worklet';

/*
 * Turns pointer events into actions. It runs on the UI thread, where the model cannot be read, so
 * each press is sent to the tools, whose `claim` says what a drag from there would mean.
 *
 *   event   { type: 'down' | 'move' | 'up' | 'cancel', id, x, y, time, kind, button, pressure },
 *           with `size` in a browser, and `pageX` and `pageY` on a device
 *   claim   { press, drags: 'now' | 'held' | 'never' }
 *   actions { type: 'press' | 'drag' | 'release' | 'cancel', pointer }
 *           { type: 'undo' | 'redo', time, size } and { type: 'penUp', time }
 *           { type: 'orbit', dx, dy } and { type: 'panZoom', dx, dy, focus, factor }
 */

export const HOLD_MS = 350;
const TAP_MS = 400;
const SLOP = { touch: 10, pen: 6, mouse: 4 };
// Fingers that part or close by twice this are a pinch, however little each has moved.
const PINCH_SLOP = 3;
const MOUSE_MODES = { right: 'orbit', middle: 'panZoom' };

export const IDLE = {
    mode: 'idle',
    press: 0,
    contacts: [],
    startTime: 0,
    peakContacts: 0,
    size: 0,
};

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

const isPastSlop = (contact) => distance(contact, contact.start) > SLOP[contact.kind];

const usesTool = ({ mode }) => mode === 'pressed' || mode === 'tool';

function centroid(contacts) {
    const mean = (read) => contacts.reduce((sum, at) => sum + read(at), 0) / contacts.length;
    const centre = { x: mean(({ x }) => x), y: mean(({ y }) => y) };
    return { ...centre, radius: mean((contact) => distance(contact, centre)) };
}

const isPinch = (contacts) =>
    Math.abs(centroid(contacts).radius - centroid(contacts.map(({ start }) => start)).radius) >
    PINCH_SLOP;

const hasMoved = (contacts) => contacts.some(isPastSlop) || isPinch(contacts);

const movedTo = (contacts, { id, x, y }) =>
    contacts.map((at) => (at.id === id ? { ...at, x, y } : at));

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

const cancel = (state) => ({
    state: { ...IDLE, press: state.press },
    actions: usesTool(state) ? [{ type: 'cancel' }] : [],
});

function down(state, event) {
    const { id, x, y, kind } = event;
    const contact = { id, x, y, kind, start: { x, y } };
    const cancelling = cancel(state).actions;
    // A hand resting on the glass neither blocks the stylus nor interrupts it.
    if (state.contacts.length === 0 || kind === 'pen') {
        const mode = MOUSE_MODES[event.button] ?? 'pressed';
        const press = state.press + 1;
        return {
            state: {
                mode,
                press,
                contacts: [contact],
                startTime: event.time,
                peakContacts: 1,
                size: event.size ?? 0,
            },
            actions: [...cancelling, { type: 'press', pointer: event, press }],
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
        actions: cancelling,
    };
}

function dragMode(state, event, claim) {
    const held = claim.drags === 'held' && event.time - state.startTime >= HOLD_MS;
    return claim.drags === 'now' || held ? 'tool' : 'orbit';
}

function move(state, event, claim) {
    const { x, y } = event;
    const contacts = movedTo(state.contacts, event);
    const moved = hasMoved(contacts);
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
    const moved = hasMoved(movedTo(state.contacts, event));
    const mode = state.mode === 'multiTap' && moved ? 'panZoom' : state.mode;
    const contacts = state.contacts.filter(({ id }) => id !== event.id);
    if (contacts.length > 0) return { state: { ...state, mode, contacts }, actions: [] };
    const { startTime, peakContacts, size } = state;
    const actions = [];
    if (usesTool(state)) {
        actions.push({ type: 'release', pointer: event, mode, moved });
    } else if (mode === 'multiTap' && event.time - startTime <= TAP_MS && peakContacts <= 3) {
        actions.push({ type: peakContacts === 2 ? 'undo' : 'redo', time: startTime, size });
    }
    return { state: { ...IDLE, press: state.press }, actions };
}

export function recognise(before, event, claim) {
    // A palm spreads as it lands, so the largest size counts.
    const state = event.size > before.size ? { ...before, size: event.size } : before;
    if (event.type === 'down') return down(state, event);
    const contact = state.contacts.find(({ id }) => id === event.id);
    if (contact === undefined) return { state, actions: [] };
    if (event.type === 'move') return move(state, event, claim);
    const next = event.type === 'up' ? up(state, event) : cancel(state);
    if (contact.kind === 'pen') next.actions.push({ type: 'penUp', time: event.time });
    return next;
}
