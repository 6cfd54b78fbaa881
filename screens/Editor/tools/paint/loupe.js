import { clamp } from '../../../../engine/vector.js';

const RADIUS = 56;
const REACH = 110;
const ZOOM = 2;

/** Above the finger, or beside it where there is no room above. */
function loupeAt({ width }, { x, y }) {
    const top = Math.max(y - REACH, RADIUS);
    const aside = Math.sqrt(Math.max(0, REACH ** 2 - (y - top) ** 2)) * (x < width / 2 ? 1 : -1);
    const centre = { x: clamp(x + aside, RADIUS, width - RADIUS), y: top };
    return { focus: { x, y }, centre, radius: RADIUS, zoom: ZOOM };
}

/** The same gesture, showing what the finger hides. */
export function withLoupe(stage, firstPointer, gesture) {
    const { loupe } = stage.shared;
    const size = stage.size();
    const thenHide = (end) => (pointer) => {
        loupe.set(null);
        end?.(pointer);
    };
    loupe.set(loupeAt(size, firstPointer));
    return {
        ...gesture,
        move(pointer) {
            loupe.set(loupeAt(size, pointer));
            gesture.move(pointer);
        },
        release: thenHide(gesture.release),
        cancel: thenHide(gesture.cancel),
    };
}
