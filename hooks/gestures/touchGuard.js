/**
 * A contact with the glass, in window points.
 *
 * @typedef {object} Contact
 * @property {number} x
 * @property {number} y
 * @property {number} time - In milliseconds.
 * @property {string} [kind] - 'touch', 'pen' or 'mouse', where the platform tells.
 * @property {number} [size] - Its longer side, which only browsers tell.
 * @property {*} [target] - Stands for the view that it landed on.
 */

export const DOUBLE_TAP_MS = 500;
export const DOUBLE_TAP_SLOP = 20;

// Between these lies a flat thumb, which may press a button but makes no tap of several fingers.
const FINGERTIP_SIZE = 50;
const PALM_SIZE = 80;
// Where sizes are unknown, what lands this soon after the pen lifts is the hand that holds it.
const HAND_SETTLES_MS = 400;

const isNear = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) <= DOUBLE_TAP_SLOP;

/** Tells the touches that nobody meant: palms, and second taps on what the first tap put there. */
export function createTouchGuard() {
    const contacts = new Map();
    let lastTap = null;
    // The surface that the pen is down on.
    let penSurface = null;
    let penLiftedAt = null;

    const isSecondTap = (contact) =>
        lastTap !== null &&
        contact.time - lastTap.time < DOUBLE_TAP_MS &&
        contact.target !== lastTap.target &&
        isNear(contact, lastTap);

    const isPalm = ({ kind, size }) =>
        kind === 'touch' && (penSurface !== null || (penLiftedAt !== null && size >= PALM_SIZE));

    return {
        isSecondTap,
        /** Gives whether to ignore a contact that has just landed. */
        down(id, contact) {
            const isStray = isSecondTap(contact) || isPalm(contact);
            contacts.set(id, { ...contact, isStray });
            return isStray;
        },
        /** Gives whether to ignore its end. That of a hand that landed before the pen is too. */
        up(id, end) {
            const start = contacts.get(id);
            contacts.delete(id);
            if (start === undefined || start.isStray) return start !== undefined;
            if (isNear(start, end)) lastTap = { ...start, time: end.time };
            return false;
        },
        /** For a contact that was cancelled, or whose next tap may hit anything. */
        forget: (id) => contacts.delete(id),

        penDown(surface) {
            penSurface ??= surface;
            for (const contact of contacts.values()) contact.isStray ||= isPalm(contact);
        },
        penUp(surface, time) {
            if (penSurface !== surface) return;
            penSurface = null;
            penLiftedAt = time;
        },
        /** Whether the pen is down on any surface, or on any but `except`. */
        isPenDown: (except) => penSurface !== null && penSurface !== except,

        /** Whether a tap of several fingers may instead be the hand that holds the pen. */
        mayBeHand({ time, size }) {
            if (penSurface !== null) return true;
            if (penLiftedAt === null) return false;
            return size > 0 ? size > FINGERTIP_SIZE : time - penLiftedAt < HAND_SETTLES_MS;
        },
    };
}

export const touchGuard = createTouchGuard();
