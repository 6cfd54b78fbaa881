import { withImage } from '../../components/skiaPixels.js';
import { worldBounds } from '../../engine/project/bounds.js';
import { renderedObjects } from '../../engine/project/project.js';
import { frame } from '../../viewport/camera.js';

const SIZE = { width: 480, height: 360 };
const BACKGROUND = 0x2b3045;
// A card has no toolbars to leave room for.
const NEARER = 0.85;

/** The PNG for a project's card, or null if it is empty. Losing the renderer is a refusal. */
export async function captureThumbnail(project, scene, signal) {
    const bounds = worldBounds(project, renderedObjects(project));
    if (bounds === null) return null;
    const framed = frame(bounds, SIZE);
    const camera = { ...framed, distance: framed.distance * NEARER };
    const rgba = await scene.capture({
        ...SIZE,
        camera,
        background: BACKGROUND,
        draft: true,
        signal,
    });
    return withImage(rgba, SIZE.width, SIZE.height, (image) => image.encodeToBytes());
}
