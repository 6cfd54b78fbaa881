import { usePaintStore } from '../../../../data/store/paintStore.js';
import { moveFlatCamera } from './flatCamera.js';
import { cameraNear, frameFor, nearestPin } from './flatFrame.js';

// While the camera moves, the last frame slides with it, and a new one is unfolded this often.
const REFRAME_MS = 120;

// Paint itself stores the mirror planes that it used, which must not end a gesture on the canvas.
const isMirrorPlanes = ({ before, after }) =>
    Object.keys({ ...before, ...after }).join() === 'mirrorPlanes';

const changesShape = ({ patch, records = patch.records }) =>
    !records.every(isMirrorPlanes) ||
    patch?.chunks.some(
        ({ replaced, cells, offsets }) => replaced || cells.length + offsets.length > 0,
    );

const isSameCamera = (a, b) => a.x === b.x && a.y === b.y && a.scale === b.scale;

/**
 * Keeps a FlatFrame in step with the shared value `camera`, the touched face and the model's shape,
 * from `start()` until the function that gives is called. `onFrame` hears of each, or of null.
 */
export function createFollower(document, camera, size, onFrame) {
    let [pin, frame, timer, lastSeen] = [null, null, null, null];

    function show(view) {
        frame = pin && frameFor(document.project, pin, cameraNear(pin, view, size), size);
        onFrame(frame);
    }

    /** The face comes to the camera, so that the old frame does not jump meanwhile. */
    function centreOn(anchor) {
        const { x, y, scale } = moveFlatCamera(camera.get(), size, {});
        const view = { x: Math.round(x), y: Math.round(y), scale };
        pin = anchor && { anchor, x: view.x, y: view.y };
        camera.set(view);
        show(view);
    }

    /** Moves the pin from face to face after the camera, which springs back if it leaves them all. */
    function follow(view) {
        if (frame === null) return;
        const [oldPin, isAtRest] = [pin, lastSeen !== null && isSameCamera(view, lastSeen)];
        lastSeen = view;
        if (cameraNear(pin, view, size) !== view) pin = nearestPin(frame, view);
        if (pin !== oldPin) usePaintStore.setState({ anchor: pin.anchor });
        show(view);
        const near = cameraNear(pin, view, size);
        if (near === view) return;
        if (isAtRest && pin === oldPin) camera.set(near);
        else followSoon();
    }

    function followSoon() {
        timer ??= setTimeout(() => {
            timer = null;
            follow(camera.get());
        }, REFRAME_MS);
    }

    return {
        followSoon,
        frame: () => frame,
        zoom(factor) {
            const view = moveFlatCamera(camera.get(), size, { factor });
            camera.set(view);
            follow(view);
        },
        /** Centres the face that lies one way from the middle of the view. */
        walk(arrow) {
            const from = nearestPin(frame, camera.get()).anchor;
            usePaintStore.setState({ anchor: frame.unfolding.beside(arrow, from) ?? from });
        },
        start() {
            centreOn(usePaintStore.getState().anchor);
            const stops = [
                usePaintStore.subscribe(({ anchor }) => {
                    if (anchor !== (pin?.anchor ?? null)) centreOn(anchor);
                }),
                document.subscribe((event) => changesShape(event) && show(camera.get())),
            ];
            return () => {
                stops.forEach((stop) => stop());
                clearTimeout(timer);
                [pin, frame, timer] = [null, null, null];
            };
        },
    };
}
