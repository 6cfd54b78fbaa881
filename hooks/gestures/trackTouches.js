'worklet';

/*
 * Makes pointer events (see recognise.js) of what gesture handler reports on a device. It names one
 * kind of pointer for a whole gesture, and tells a stylus's pressure apart from its touches: on
 * Android just before the first, and on iOS just after.
 *
 *   report  { type: 'down' | 'move' | 'up' | 'cancel', kind, time, changedTouches, allTouches }
 *
 * Each function gives the next `state` and the `events` to pass on.
 */

/** `deferred` is a stylus's down event, until its pressure is known. */
export const NO_TOUCHES = { contacts: [], pressure: null, deferred: [] };

const includes = (touches, { id }) => touches.some((touch) => touch.id === id);

const withPressure = (events, pressure) =>
    events.map((event) => ({ ...event, pressure: event.kind === 'pen' ? (pressure ?? 1) : 1 }));

// Apple reports a share of the most that its Pencil can sense, which is this many ordinary touches.
const PENCIL_FORCE_RANGE = 25 / 6;

/** The pressure of an Apple Pencil, with an ordinary touch as the full one. */
export const pencilPressure = (share) => Math.min(1, share * PENCIL_FORCE_RANGE);

/** A stylus that cannot sense pressure reports none, or NaN, and some report more than 1. */
export function trackPressure(state, reported) {
    // A hand that lands first says nothing of the stylus that follows.
    if (reported === undefined && state.deferred.length === 0) return { state, events: [] };
    const pressure = reported >= 0 ? Math.min(reported, 1) : 1;
    return {
        state: { ...state, pressure, deferred: [] },
        events: withPressure(state.deferred, pressure),
    };
}

function touchesDown(state, { kind, time, changedTouches, allTouches }) {
    // A contact whose end was never heard would turn every later tap into a second finger.
    const isLive = (contact) => includes(allTouches, contact) && !includes(changedTouches, contact);
    const contacts = state.contacts.filter(isLive);
    const events = [
        ...state.deferred,
        ...state.contacts
            .filter((at) => !isLive(at))
            .map((at) => ({ ...at, type: 'cancel', time })),
    ];
    const deferred = [];
    for (const { id, x, y, absoluteX: pageX, absoluteY: pageY } of changedTouches) {
        // What lands beside a stylus is the hand that holds it.
        const isHand = contacts.some((contact) => contact.kind === 'pen');
        const contact = { id, x, y, kind: isHand ? 'touch' : kind };
        const waits = contact.kind === 'pen' && state.pressure === null;
        contacts.push(contact);
        (waits ? deferred : events).push({ ...contact, type: 'down', time, pageX, pageY });
    }
    return {
        state: { ...state, contacts, deferred },
        events: withPressure(events, state.pressure),
    };
}

export function trackTouches(state, report) {
    const { type, time, changedTouches } = report;
    if (type === 'down') return touchesDown(state, report);
    const events = [...state.deferred];
    for (const { id, x, y } of changedTouches) {
        const contact = state.contacts.find((at) => at.id === id);
        if (contact) events.push({ ...contact, type, x, y, time });
    }
    const contacts = state.contacts.filter(
        (at) => type === 'move' || !includes(changedTouches, at),
    );
    return {
        state: contacts.length === 0 ? NO_TOUCHES : { ...state, contacts, deferred: [] },
        events: withPressure(events, state.pressure),
    };
}
