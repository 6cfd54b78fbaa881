import { withImage } from '../../components/skiaPixels.js';
import { worldBounds } from '../../engine/project/bounds.js';
import { renderedObjects } from '../../engine/project/project.js';
import { frame } from '../../viewport/camera.js';

const SIZE = { width: 480, height: 360 };
const BACKGROUND = 0x2b3045;
// A card has no toolbars to leave room for.
const NEARER = 0.85;

/** The PNG for a project's card. It is refused if the scene loses its renderer meanwhile. */
export async function captureThumbnail(project, scene, signal) {
    const framed = frame(worldBounds(project, renderedObjects(project)), SIZE);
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
