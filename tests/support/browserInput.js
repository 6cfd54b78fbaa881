import { setTimeout as pause } from 'node:timers/promises';

// Points are `{ x, y }` in the window. Each device has tap(point), drag(path, options), and
// down(point), move(point) and up() for gestures that a test must look at half-way.

const between = (from, to, share) => ({
    ...to,
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
});

/** The points after the path's first, `steps` to each leg. */
const samplesAlong = (path, steps) =>
    path
        .slice(1)
        .flatMap((to, leg) =>
            Array.from({ length: steps }, (_, step) => between(path[leg], to, (step + 1) / steps)),
        );

function withGestures({ down, move, up }) {
    async function drag(path, { steps = 8, holdMs = 0, button } = {}) {
        await down(path[0], button);
        await pause(holdMs);
        for (const point of samplesAlong(path, steps)) await move(point);
        await up();
    }
    return { down, move, up, drag, tap: (point) => drag([point]) };
}

/** A mouse or pen. A pen's points may carry a `pressure` from 0 to 1. */
export function createPointer(send, pointerType) {
    const BUTTON_BITS = { none: 0, left: 1, right: 2, middle: 4 };
    let last = { x: 0, y: 0 };
    let held = 'none';

    function dispatch(type, point, button = held) {
        last = point;
        return send('Input.dispatchMouseEvent', {
            type,
            pointerType,
            x: point.x,
            y: point.y,
            button,
            buttons: BUTTON_BITS[held],
            clickCount: type === 'mouseMoved' ? 0 : 1,
            force: held === 'none' ? 0 : (point.pressure ?? 0.5),
        });
    }

    const gestures = withGestures({
        move: (point) => dispatch('mouseMoved', point),
        async down(point, button = 'left') {
            await dispatch('mouseMoved', point);
            held = button;
            await dispatch('mousePressed', point);
        },
        up() {
            const button = held;
            held = 'none';
            return dispatch('mouseReleased', last, button);
        },
    });
    const wheel = ({ x, y }, deltaY) =>
        send('Input.dispatchMouseEvent', { type: 'mouseWheel', x, y, deltaX: 0, deltaY });
    return { ...gestures, wheel };
}

/**
 * `down` and `move` also take a list, with a point for every finger that is then on the glass. A
 * point may carry the `radius` of its contact.
 */
export function createFingers(send) {
    const dispatch = (type, points, timestamp) =>
        send('Input.dispatchTouchEvent', {
            type,
            timestamp,
            touchPoints: [points].flat().map(({ x, y, radius = 1 }, id) => ({
                x,
                y,
                id,
                radiusX: radius,
                radiusY: radius,
            })),
        });
    const down = (points) => dispatch('touchStart', points);
    const move = (points) => dispatch('touchMove', points);
    const up = () => dispatch('touchEnd', []);

    /** Several fingers at once, each along its own path of the same length. */
    async function dragMany(paths, { steps = 8 } = {}) {
        const samples = paths.map((path) => samplesAlong(path, steps));
        await down(paths.map((path) => path[0]));
        for (const step of samples[0].keys()) await move(samples.map((points) => points[step]));
        await up();
    }

    const tapMany = (points) => dragMany(points.map((point) => [point]));

    /** A brief tap that bears this time, in seconds since 1970, however late it is delivered. */
    async function tapAt(points, timestamp) {
        await Promise.all([
            dispatch('touchStart', points, timestamp),
            dispatch('touchEnd', [], timestamp + 0.04),
        ]);
    }

    return { ...withGestures({ down, move, up }), dragMany, tapMany, tapAt };
}
